package importer

import (
	"strings"

	"witmark/server/internal/question"
	"witmark/server/internal/question/questionfile"
)

// plan is the difference between the files and the database.
type plan struct {
	created []question.Question
	updated []question.Question
	// newContent holds the entries that add a stem and its answer to the active bank.
	newContent []questionfile.Entry
	// retiredIDs holds the stored questions whose stem and answer leave the active bank.
	retiredIDs map[string]bool
	faults     []questionfile.Fault
	result     Result
}

func buildPlan(content questionfile.Content, stored []question.Question, isCreateOnly bool) *plan {
	p := &plan{retiredIDs: map[string]bool{}, faults: content.Faults, result: Result{Warnings: content.Warnings}}
	// Ids are compared without case, because a spreadsheet can capitalize a cell as it is typed.
	storedByID := make(map[string]*question.Question, len(stored))
	for index := range stored {
		storedByID[strings.ToLower(stored[index].ID)] = &stored[index]
	}
	locationsByID := make(map[string]questionfile.Location, len(content.Entries))

	for _, entry := range content.Entries {
		id := entry.Question.ID
		idKey := strings.ToLower(id)
		if firstLocation, isRepeated := locationsByID[idKey]; isRepeated && id != "" {
			p.addIDFault(entry, "%q duplicates the id in %s", id, firstLocation)
			continue
		}
		locationsByID[idKey] = entry.Location

		switch previous, isStored := storedByID[idKey]; {
		case !isStored:
			p.addCreation(entry)
		case isCreateOnly:
			p.result.UnchangedCount++
		case previous.ID != id:
			p.addIDFault(entry, "%q differs only in case from the stored id %q", id, previous.ID)
		default:
			p.addUpdate(entry, *previous)
		}
	}
	p.checkDuplicateStems(stored)
	return p
}

func (p *plan) addCreation(entry questionfile.Entry) {
	p.created = append(p.created, entry.Question)
	p.result.CreatedCount++
	if entry.Question.IsActive {
		p.newContent = append(p.newContent, entry)
	}
}

func (p *plan) addUpdate(entry questionfile.Entry, previous question.Question) {
	next := mergeEntry(entry, previous)
	if next == previous {
		p.result.UnchangedCount++
		return
	}
	p.updated = append(p.updated, next)
	p.result.Updates = append(p.result.Updates, Update{QuestionID: next.ID, Columns: questionfile.ListChangedColumns(previous, next)})

	if next.Stem == previous.Stem && next.GetCorrectOption() == previous.GetCorrectOption() && next.IsActive == previous.IsActive {
		return
	}
	p.retiredIDs[next.ID] = true
	if next.IsActive {
		p.newContent = append(p.newContent, entry)
	}
}

// mergeEntry applies entry to a stored question. The file's calibrated rating is ignored, because
// play can have changed the stored one since the export.
func mergeEntry(entry questionfile.Entry, previous question.Question) question.Question {
	next := entry.Question
	next.Rating = previous.Rating
	if !entry.HasActive {
		next.IsActive = previous.IsActive
	}
	if !entry.HasArtKey && next.Topic == previous.Topic {
		next.ArtKey = previous.ArtKey
	}
	return next
}

func (p *plan) addIDFault(entry questionfile.Entry, format string, arguments ...any) {
	p.faults = append(p.faults, entry.Location.NewFault(questionfile.ColumnID, format, arguments...))
}
