package review

import (
	"witmark/server/api"
	"witmark/server/internal/fsrs"
)

var fsrsGrades = map[api.Grade]fsrs.Grade{
	api.GradeAgain: fsrs.Again,
	api.GradeHard:  fsrs.Hard,
	api.GradeGood:  fsrs.Good,
	api.GradeEasy:  fsrs.Easy,
}

// GetDefaultGrade returns the grade that an attempt has until the user replaces it.
func GetDefaultGrade(isCorrect bool) api.Grade {
	if isCorrect {
		return api.GradeGood
	}
	return api.GradeAgain
}

// ToGradeIntervals converts intervals to the contract's type.
func ToGradeIntervals(intervals fsrs.Intervals) api.GradeIntervals {
	return api.GradeIntervals{
		Again: intervals.GetDays(fsrs.Again),
		Hard:  intervals.GetDays(fsrs.Hard),
		Good:  intervals.GetDays(fsrs.Good),
		Easy:  intervals.GetDays(fsrs.Easy),
	}
}
