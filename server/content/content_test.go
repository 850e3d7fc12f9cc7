package content_test

import (
	"path/filepath"
	"slices"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/category"
	"witmark/server/internal/question"
	"witmark/server/internal/question/importer"
	"witmark/server/internal/question/questionfile"
	"witmark/server/internal/rating"
)

const topicImageDirectory = "../../assets/topics"

func readBank(t *testing.T) questionfile.Content {
	t.Helper()
	files, err := importer.LoadBankFiles()
	require.NoError(t, err)
	return questionfile.Read(files, func() {})
}

func runForEachCategory(t *testing.T, test func(*testing.T, []question.Question)) {
	t.Helper()
	questionsByCategory := map[api.Category][]question.Question{}
	for _, entry := range readBank(t).Entries {
		questionsByCategory[entry.Question.Category] = append(questionsByCategory[entry.Question.Category], entry.Question)
	}
	for _, name := range category.All {
		t.Run(string(name), func(t *testing.T) { test(t, questionsByCategory[name]) })
	}
}

func countBy[Key comparable](questions []question.Question, getKey func(question.Question) Key) map[Key]int {
	counts := map[Key]int{}
	for _, q := range questions {
		counts[getKey(q)]++
	}
	return counts
}

func TestEveryRowIsValidAndWithinTheLengthLimits(t *testing.T) {
	assert.Empty(t, questionfile.FormatFaults(readBank(t).Faults))
}

func TestEachFileHoldsItsOwnCategory(t *testing.T) {
	for _, entry := range readBank(t).Entries {
		assert.Equal(t, string(entry.Question.Category)+".csv", entry.Location.File, entry.Question.ID)
	}
}

func TestEachCategoryHas100QuestionsAcrossTheTiers(t *testing.T) {
	expected := map[api.Tier]int{api.TierEasy: 15, api.TierMedium: 30, api.TierHard: 30, api.TierExpert: 15, api.TierLegendary: 10}
	runForEachCategory(t, func(t *testing.T, questions []question.Question) {
		assert.Equal(t, expected, countBy(questions, func(q question.Question) api.Tier { return rating.ComputeTier(q.Rating) }))
	})
}

func TestEachCategoryHasFiveTopicsOf20Questions(t *testing.T) {
	runForEachCategory(t, func(t *testing.T, questions []question.Question) {
		counts := countBy(questions, func(q question.Question) string { return q.Topic })
		assert.Len(t, counts, 5)
		for topic, questionCount := range counts {
			assert.Equal(t, 20, questionCount, topic)
		}
	})
}

func TestRatingsSpreadFrom700To2500WithoutGaps(t *testing.T) {
	runForEachCategory(t, func(t *testing.T, questions []question.Question) {
		var ratings []int
		for _, q := range questions {
			ratings = append(ratings, q.AuthoredRating)
		}
		slices.Sort(ratings)

		assert.Equal(t, []int{700, 2500}, []int{ratings[0], ratings[len(ratings)-1]})
		for index := 1; index < len(ratings); index++ {
			assert.LessOrEqual(t, ratings[index]-ratings[index-1], 50, "gap below rating=%d", ratings[index])
		}
	})
}

func TestEachLetterIsCorrectIn22To28Percent(t *testing.T) {
	runForEachCategory(t, func(t *testing.T, questions []question.Question) {
		counts := countBy(questions, func(q question.Question) int { return q.CorrectIndex })
		for index := range question.OptionCount {
			assert.InDelta(t, 25, 100*counts[index]/len(questions), 3, question.FormatOptionLetter(index))
		}
	})
}

func TestCorrectOptionIsTheSingleLongestInAtMost30Percent(t *testing.T) {
	runForEachCategory(t, func(t *testing.T, questions []question.Question) {
		longestCount := countBy(questions, isCorrectOptionLongest)[true]
		assert.LessOrEqual(t, 100*longestCount/len(questions), 30)
	})
}

func isCorrectOptionLongest(q question.Question) bool {
	for index, option := range q.Options {
		if index != q.CorrectIndex && utf8.RuneCountInString(option) >= utf8.RuneCountInString(q.GetCorrectOption()) {
			return false
		}
	}
	return true
}

func TestNoOptionRefersToTheOthers(t *testing.T) {
	for _, entry := range readBank(t).Entries {
		for _, option := range entry.Question.Options {
			assert.NotContains(t, question.ComputeTextKey(option), "of the above", entry.Question.ID)
		}
	}
}

func TestStemsAreUnique(t *testing.T) {
	idsByStem := map[string]string{}
	for _, entry := range readBank(t).Entries {
		stem := question.ComputeTextKey(entry.Question.Stem)
		assert.Empty(t, idsByStem[stem], "%s repeats the stem of another question", entry.Question.ID)
		idsByStem[stem] = entry.Question.ID
	}
}

func TestEachTopicHasOneArtKey(t *testing.T) {
	runForEachCategory(t, func(t *testing.T, questions []question.Question) {
		assert.Len(t, countBy(questions, func(q question.Question) [2]string { return [2]string{q.Topic, q.ArtKey} }), 5)
	})
}

func TestEveryArtKeyHasItsImage(t *testing.T) {
	artKeys := map[string]bool{}
	for _, entry := range readBank(t).Entries {
		artKeys[entry.Question.ArtKey] = true
	}

	assert.Len(t, artKeys, 110)
	for artKey := range artKeys {
		assert.FileExists(t, filepath.Join(topicImageDirectory, artKey+".webp"))
	}
}
