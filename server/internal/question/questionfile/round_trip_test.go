package questionfile_test

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/internal/category"
	"witmark/server/internal/question"
	"witmark/server/internal/question/questiontest"
)

// Fragments that have a meaning in CSV, in XLSX, in a spreadsheet application or in an answer key.
var specialFragments = []string{
	"=", "+", "-", "@", "'", `"`, ",", ";", "\t", "\n", " ", "/", ":", ".", "%", "<", "&amp;", "_x000D_", "_x005F_", "_", "x0041",
	"0", "1", "07", "E+15", "Jan", "TRUE", "#N/A", "A", "b", "option_a", "stem",
}

func generateText() *rapid.Generator[string] {
	fragment := rapid.OneOf(
		rapid.SampledFrom(specialFragments),
		rapid.StringOfN(rapid.RuneFrom(nil, unicode.Letter, unicode.Mark, unicode.Number, unicode.Punct, unicode.Sm), 1, 3, -1),
	)
	text := rapid.Map(rapid.SliceOfN(fragment, 1, 6), func(fragments []string) string {
		return strings.TrimSpace(strings.Join(fragments, ""))
	})
	return text.Filter(func(text string) bool { return text != "" })
}

func drawQuestion(t *rapid.T) question.Question {
	return question.Question{
		ID:             rapid.StringMatching(`[0-9A-Za-z][0-9a-e_.-]{0,9}`).Draw(t, "id"),
		Category:       rapid.SampledFrom(category.All).Draw(t, "category"),
		Topic:          generateText().Draw(t, "topic"),
		Stem:           generateText().Draw(t, "stem"),
		Options:        [4]string(rapid.SliceOfNDistinct(generateText(), 4, 4, rapid.ID).Draw(t, "options")),
		CorrectIndex:   rapid.IntRange(0, 3).Draw(t, "correctIndex"),
		Explanation:    generateText().Draw(t, "explanation"),
		AuthoredRating: rapid.IntRange(100, 4000).Draw(t, "authoredRating"),
		// Play changes a rating in quarter points.
		Rating:   float64(rapid.IntRange(-400, 20_000).Draw(t, "quarterPoints")) / 4,
		ArtKey:   rapid.StringMatching(`[0-9a-z][0-9a-e-]{0,9}`).Draw(t, "artKey"),
		IsActive: rapid.Bool().Draw(t, "isActive"),
	}
}

func TestWriteThenReadRestoresAnyQuestion(t *testing.T) {
	for _, name := range questiontest.FileNames {
		t.Run(name, rapid.MakeCheck(func(t *rapid.T) {
			expected := drawQuestion(t)

			require.Equal(t, expected, requireOneQuestion(t, readFiles(questiontest.NewFile(t, name, expected))))
		}))
	}
}
