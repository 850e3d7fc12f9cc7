package questionfile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"witmark/server/internal/question/questiontest"
)

func TestAnswerKeyIsALetterAColumnOrAText(t *testing.T) {
	for _, text := range []string{"C", "c", "option_c", "Indus", "indus"} {
		assert.Equal(t, 2, requireOneQuestion(t, readRow(cells{"correct_option": text})).CorrectIndex, text)
	}
}

func TestLetterThatIsAnotherOptionsTextIsAmbiguous(t *testing.T) {
	content := readRow(cells{"option_c": "A", "correct_option": "A"})

	assert.Equal(t,
		`bank.csv, row 2, column correct_option: "A" is ambiguous: it is the letter of option_a and the text of option_c; write option_a or option_c`,
		requireOneFault(t, content))
}

func TestLetterThatIsItsOwnOptionsTextIsAccepted(t *testing.T) {
	content := readRow(cells{"option_a": "A", "option_b": "B", "correct_option": "B"})

	assert.Equal(t, 1, requireOneQuestion(t, content).CorrectIndex)
}

func TestExactTextDecidesBetweenOptionsThatDifferInCase(t *testing.T) {
	content := readRow(cells{"option_a": "CO", "option_d": "Co", "correct_option": "Co"})

	assert.Equal(t, 3, requireOneQuestion(t, content).CorrectIndex)
}

func TestTextThatMatchesTwoOptionsIsAmbiguous(t *testing.T) {
	content := readRow(cells{"option_a": "CO", "option_d": "Co", "correct_option": "co"})

	assert.Contains(t, requireOneFault(t, content), `"co" is ambiguous: it matches option_a and option_d`)
}

func TestExportAvoidsAnAmbiguousLetter(t *testing.T) {
	bloodGroups := questiontest.NewQuestion("q-1")
	bloodGroups.Options = [4]string{"B", "A", "AB", "O"}

	assert.Equal(t, bloodGroups, requireOneQuestion(t, readFiles(questiontest.NewFile(t, "bank.csv", bloodGroups))))
}
