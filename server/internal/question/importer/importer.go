// Package importer creates and updates questions from the editor's files, in one transaction.
package importer

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/internal/question"
	"witmark/server/internal/question/questionfile"
	"witmark/server/internal/spreadsheet"
)

// UnknownRowCount is the rowCount of a stage whose length is not known in advance.
const UnknownRowCount = -1

// StageListener is called at the start of each stage, and returns the function to call per row.
type StageListener func(description string, rowCount int) (onRow func())

// Options configures an import. The zero value is valid.
type Options struct {
	// IsDryRun computes the Result and writes nothing.
	IsDryRun bool
	OnStage  StageListener
	// isCreateOnly leaves every stored question unchanged.
	isCreateOnly bool
}

// Result describes a successful import.
type Result struct {
	CreatedCount   int
	Updates        []Update
	UnchangedCount int
	Warnings       []questionfile.Fault
}

// Update names the columns that an import changes in one question.
type Update struct {
	QuestionID string
	Columns    []questionfile.Column
}

// InvalidFilesError lists every fault of an import, which therefore wrote nothing.
type InvalidFilesError struct {
	Faults []questionfile.Fault
}

func (e *InvalidFilesError) Error() string {
	return fmt.Sprintf("nothing was imported; faults: %d\n%s", len(e.Faults), strings.Join(questionfile.FormatFaults(e.Faults), "\n"))
}

// ImportFiles creates or updates, by id, the questions of files. If any file has a fault, it writes
// nothing and returns an *InvalidFilesError.
func ImportFiles(ctx context.Context, pool *pgxpool.Pool, files []spreadsheet.File, options Options) (Result, error) {
	content := questionfile.Read(files, options.startStage("Reading", UnknownRowCount))

	var result Result
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if err := lockImports(ctx, tx); err != nil {
			return err
		}
		stored, err := question.ListAll(ctx, tx)
		if err != nil {
			return err
		}
		plan := buildPlan(content, stored, options.isCreateOnly)
		if len(plan.faults) > 0 {
			slices.SortStableFunc(plan.faults, compareFaults)
			return &InvalidFilesError{Faults: plan.faults}
		}
		result = plan.result
		if options.IsDryRun {
			return nil
		}
		onRow := options.startStage("Writing", len(plan.created)+len(plan.updated))
		if err := insertQuestions(ctx, tx, plan.created, onRow); err != nil {
			return err
		}
		// Last, because attempts on the updated questions wait from here until the commit.
		return updateQuestions(ctx, tx, plan.updated, onRow)
	})
	if err != nil {
		return Result{}, err
	}
	return result, nil
}

func (o Options) startStage(description string, rowCount int) (onRow func()) {
	if o.OnStage == nil || rowCount == 0 {
		return func() {}
	}
	return o.OnStage(description, rowCount)
}

func compareFaults(a, b questionfile.Fault) int {
	return cmp.Or(
		cmp.Compare(a.Location.File, b.Location.File),
		cmp.Compare(a.Location.Sheet, b.Location.Sheet),
		cmp.Compare(a.Location.Row, b.Location.Row),
	)
}
