package spreadsheet

import (
	"regexp"
	"strings"
)

// A CSV file has no cell types, so a spreadsheet application converts text that resembles a
// formula, a number or a date. By convention, a leading apostrophe marks such a cell as text.
// The application keeps the apostrophe in the cell, also if the file is then saved as XLSX.
const textMarker = "'"

const (
	formulaPrefixes = "=+-@"
	// No application converts longer text to a number or a date.
	maxValueLength = 70

	month        = `(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)`
	year         = `(\d{2}|\d{4})`
	optionalTime = `([ t][\d:]+)?`
)

var (
	// Text that an application can convert: "007", "3.50", "1/2", "$5", "1e3", "May 4", "3 pm".
	convertiblePattern = compileAlternatives(`([\d\s.,:/%()+\-\p{Sc}]|\d[et]|[ap]m|` + month + `[a-z]{0,6})+`)
	// An application displays and saves these integers unchanged.
	plainIntegerPattern = compileAlternatives(`0`, `[1-9]\d{0,10}`)

	// The forms in which applications display the result of a conversion.
	convertedPattern = compileAlternatives(
		`\d{1,2}(-|\. ?)`+month+`(-\d{2,4})?`, // 2-Jan
		month+`-\d{2}`, // Jan-50
		`\d{1,2}[/-]\d{1,2}[/-]`+year+optionalTime,     // 01/02/27
		`\d{2}\.\d{2}\.`+year+optionalTime,             // 02.01.2027
		`\d{4}[/-]\d{1,2}[/-]\d{1,2}`+optionalTime,     // 2027-01-02
		`\d+:\d{2}:00( [ap]m)?`,                        // 03:01:00, from the ratio 3:1
		`\d(\.\d+)?E[+-]\d{2,3}`,                       // 1.23E+15
		`#(NAME\?|VALUE!|REF!|DIV/0!|NUM!|ERROR!|N/A)`, // "-ing" as a formula
	)
	timePattern = compileAlternatives(`\d+:\d{2}(:\d{2})?( [ap]m)?`)

	// In "'+' adds" and "'-ing'", the first apostrophe opens a quotation and is no textMarker.
	quotationPattern = regexp.MustCompile(`^'[=+\-@][^']*'`)
)

func compileAlternatives(alternatives ...string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)^(?:` + strings.Join(alternatives, "|") + `)$`)
}

// canBeValue excludes most cells before the slower patterns run.
func canBeValue(text string) bool {
	return len(text) <= maxValueLength && strings.ContainsAny(text, "0123456789#")
}

func resemblesConvertedValue(text string) bool {
	return canBeValue(text) && convertedPattern.MatchString(text)
}

func resemblesTime(text string) bool {
	return canBeValue(text) && timePattern.MatchString(text)
}

func needsTextMarker(text string) bool {
	if strings.IndexAny(text, formulaPrefixes+textMarker) == 0 || resemblesConvertedValue(text) {
		return true
	}
	if strings.EqualFold(text, "true") || strings.EqualFold(text, "false") {
		return true
	}
	return canBeValue(text) && convertiblePattern.MatchString(text) && !plainIntegerPattern.MatchString(text)
}

// addTextMarker returns the CSV field for text. removeTextMarker is its inverse.
func addTextMarker(text string) string {
	text = trimText(text)
	switch {
	case !needsTextMarker(text):
		return text
	case quotationPattern.MatchString(textMarker + text):
		return textMarker + " " + text
	default:
		return textMarker + text
	}
}

// removeTextMarker keeps an apostrophe that addTextMarker would not have added, as in "'Tis".
func removeTextMarker(field string) string {
	text, hasApostrophe := strings.CutPrefix(field, textMarker)
	if !hasApostrophe {
		return field
	}
	if text = trimText(text); addTextMarker(text) == field {
		return text
	}
	return field
}
