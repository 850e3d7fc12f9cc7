package feed

import (
	"cmp"
	"math/rand/v2"
	"slices"
	"strings"
	"time"

	"witmark/server/api"
	"witmark/server/internal/category"
)

const maxRunLength = 2

// categoryRun describes the consecutive cards of one category with which a chain ends.
type categoryRun struct {
	Category api.Category `json:"c"`
	Length   int          `json:"n"`
}

func (r *categoryRun) allowsCategory(next api.Category) bool {
	return next != r.Category || r.Length < maxRunLength
}

func (r *categoryRun) addCard(next api.Category) {
	if next != r.Category {
		*r = categoryRun{Category: next}
	}
	r.Length++
}

// orderCategories returns the cyclic order in which a chain's new cards take their categories,
// starting after lastCategory.
func orderCategories(orderSeed uint64, lastCategory api.Category) []api.Category {
	order := slices.Clone(category.All)
	rand.New(rand.NewPCG(orderSeed, 0)).Shuffle(len(order), func(i, j int) { order[i], order[j] = order[j], order[i] })
	startIndex := slices.Index(order, lastCategory) + 1
	return slices.Concat(order[startIndex:], order[:startIndex])
}

// backlogEntry is a due review or an opened card. A backlog is sorted by QueuedAt, which is the due
// time or the open time, and then by QuestionID.
type backlogEntry struct {
	QueuedAt   time.Time    `json:"t"`
	QuestionID string       `json:"q"`
	Category   api.Category `json:"c"`
}

func compareEntries(a, b backlogEntry) int {
	return cmp.Or(a.QueuedAt.Compare(b.QueuedAt), cmp.Compare(a.QuestionID, b.QuestionID))
}

// backlogPosition records which entries a chain has issued: all up to Last, except those of
// Deferred's category from Deferred on. Rotation skips only the category of the current run and
// returns to it first, so at most one category is deferred at a time.
type backlogPosition struct {
	Last     backlogEntry `json:"last,omitzero"`
	Deferred backlogEntry `json:"deferred,omitzero"`
}

// isValid reports whether PostgreSQL accepts the position's text.
func (p *backlogPosition) isValid() bool {
	return !strings.ContainsRune(p.Last.QuestionID+p.Deferred.QuestionID+string(p.Deferred.Category), 0)
}

// takeEntries returns the question ids of up to count of the pending entries, and advances the
// position and run. Each is the earliest entry that the run allows, or the earliest if none is.
func (p *backlogPosition) takeEntries(pending []backlogEntry, count int, run *categoryRun) []string {
	pending = slices.Clone(pending)
	var questionIDs []string
	for len(questionIDs) < count && len(pending) > 0 {
		index := max(0, slices.IndexFunc(pending, func(entry backlogEntry) bool { return run.allowsCategory(entry.Category) }))
		entry := pending[index]
		pending = slices.Delete(pending, index, index+1)
		questionIDs = append(questionIDs, entry.QuestionID)
		run.addCard(entry.Category)
		if compareEntries(entry, p.Last) > 0 {
			p.Last = entry
		}
	}
	p.Deferred = backlogEntry{}
	if len(pending) > 0 && compareEntries(pending[0], p.Last) < 0 {
		p.Deferred = pending[0]
	}
	return questionIDs
}
