package importer

import (
	"fmt"

	"witmark/server/internal/question"
	"witmark/server/internal/question/questionfile"
)

// checkDuplicateStems compares the new content with the bank as it will be after the import. The
// same stem with the same answer is a fault. With another answer it is a warning, because a stem
// such as "Which of these is a mammal?" can serve several questions.
func (p *plan) checkDuplicateStems(stored []question.Question) {
	if len(p.newContent) == 0 {
		return
	}
	index := stemIndex{byStem: map[string]occurrence{}, byContent: map[contentKey]occurrence{}}
	for _, existing := range stored {
		if existing.IsActive && !p.retiredIDs[existing.ID] {
			index.add(computeContentKey(existing), occurrence{questionID: existing.ID})
		}
	}
	for _, entry := range p.newContent {
		if entry.Question.Stem == "" {
			continue // The cell has a fault already.
		}
		key := computeContentKey(entry.Question)
		if other, isDuplicate := index.byContent[key]; isDuplicate {
			p.faults = append(p.faults, entry.Location.NewFault(questionfile.ColumnStem,
				"duplicates the stem and the answer of %s; change or deactivate one of the two", other))
			continue
		}
		if other, isRepeated := index.byStem[key.stem]; isRepeated {
			p.result.Warnings = append(p.result.Warnings, entry.Location.NewFault(questionfile.ColumnStem,
				"duplicates the stem of %s, with another answer", other))
		}
		index.add(key, occurrence{questionID: entry.Question.ID, location: entry.Location})
	}
}

type contentKey struct {
	stem          string
	correctOption string
}

func computeContentKey(source question.Question) contentKey {
	return contentKey{stem: question.ComputeTextKey(source.Stem), correctOption: question.ComputeTextKey(source.GetCorrectOption())}
}

type stemIndex struct {
	byStem    map[string]occurrence
	byContent map[contentKey]occurrence
}

func (i stemIndex) add(key contentKey, source occurrence) {
	i.byStem[key.stem] = source
	i.byContent[key] = source
}

// occurrence is a row of a file or, without a location, a stored question.
type occurrence struct {
	questionID string
	location   questionfile.Location
}

func (o occurrence) String() string {
	if o.location.File == "" {
		return fmt.Sprintf("the stored question %q", o.questionID)
	}
	return fmt.Sprintf("%q (%s)", o.questionID, o.location)
}
