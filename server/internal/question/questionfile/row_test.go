package questionfile_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"witmark/server/api"
	"witmark/server/internal/question"
	"witmark/server/internal/question/questionfile"
	"witmark/server/internal/rating"
)

type cells map[string]string

// readRow reads questionLine after it replaces or adds the cells of overrides.
func readRow(overrides cells) questionfile.Content {
	row := cells{}
	for index, column := range strings.Split(headerLine, ",") {
		row[column] = strings.Split(questionLine, ",")[index]
	}
	maps.Copy(row, overrides)
	var columns, values []string
	for column, value := range row {
		columns = append(columns, column)
		values = append(values, `"`+value+`"`)
	}
	return readLines(strings.Join(columns, ","), strings.Join(values, ","))
}

func TestCategoryCanBeWrittenAsDisplayed(t *testing.T) {
	for _, text := range []string{"film_and_tv", "Film and TV", "FILM & TV", "film-and-tv"} {
		assert.Equal(t, api.CategoryFilmAndTv, requireOneQuestion(t, readRow(cells{"category": text})).Category, text)
	}
}

func TestTierNameGivesARatingInThatTier(t *testing.T) {
	for _, tier := range question.Tiers {
		parsed := requireOneQuestion(t, readRow(cells{"rating": strings.ToUpper(string(tier))}))

		assert.Equal(t, tier, rating.ComputeTier(parsed.Rating))
	}
}

func TestRatingAcceptsTheNumberFormatsOfSpreadsheets(t *testing.T) {
	for _, text := range []string{"1250.0", "1250,00", "1,250", "1.250", "1\u202F250", "1,250.00", "1.25E+03"} {
		assert.Equal(t, 1250, requireOneQuestion(t, readRow(cells{"rating": text})).AuthoredRating, text)
	}
}

func TestCalibratedRatingKeepsItsFraction(t *testing.T) {
	for _, text := range []string{"1203.25", "1203,25", "1.203,25"} {
		assert.Equal(t, 1203.25, requireOneQuestion(t, readRow(cells{"calibrated_rating": text})).Rating, text)
	}
}

func TestActiveAcceptsCommonSpellings(t *testing.T) {
	for text, expected := range map[string]bool{"": true, "TRUE": true, "yes": true, "1": true, "False": false, "no": false, "0": false} {
		assert.Equal(t, expected, requireOneQuestion(t, readRow(cells{"active": text})).IsActive, text)
	}
}

func TestLengthLimitsCountCharacters(t *testing.T) {
	for column, limit := range map[string]int{"topic": 60, "stem": 200, "option_a": 70, "explanation": 280} {
		assert.Empty(t, readRow(cells{column: strings.Repeat("é", limit)}).Faults, column)
		assert.Contains(t, requireOneFault(t, readRow(cells{column: strings.Repeat("é", limit+1)})), "the limit is")
	}
}

func TestCellFaultsNameTheCause(t *testing.T) {
	for expected, overrides := range map[string]cells{
		`column id: "q 1" must be at most 64 of`:                    {"id": "q 1"},
		`column category: "Hisory" is not a category`:               {"category": "Hisory"},
		`column stem: contains the non-printing character U+0000`:   {"stem": "a\x00b"},
		`column stem: contains U+FFFD`:                              {"stem": "caf\uFFFD"},
		`column option_a: "2-Jan" looks like a date`:                {"option_a": "2-Jan"},
		`column option_c: "Nile" duplicates option_b`:               {"option_c": "Nile"},
		`column rating: "12" must be a whole number from 100`:       {"rating": "12"},
		`column rating: "1250.5" must be a whole number`:            {"rating": "1250.5"},
		`column calibrated_rating: "NaN" must be a number`:          {"calibrated_rating": "NaN"},
		`column art_key: "../logo" must be`:                         {"art_key": "../logo"},
		`column active: "maybe" must be true or false`:              {"active": "maybe"},
		`column correct_option: "2" must be A, B, C, D or the text`: {"correct_option": "2"},
	} {
		assert.Contains(t, requireOneFault(t, readRow(overrides)), "bank.csv, row 2, "+expected)
	}
}
