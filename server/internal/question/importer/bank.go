package importer

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/content"
	"witmark/server/internal/spreadsheet"
)

// ImportBank creates the questions of the embedded bank that the database lacks. It updates none,
// so that a repeated call cannot undo an editor's corrections or reactivate a question.
func ImportBank(ctx context.Context, pool *pgxpool.Pool, options Options) (Result, error) {
	files, err := LoadBankFiles()
	if err != nil {
		return Result{}, err
	}
	options.isCreateOnly = true
	return ImportFiles(ctx, pool, files, options)
}

// LoadBankFiles returns the files of the embedded bank.
func LoadBankFiles() ([]spreadsheet.File, error) {
	entries, err := content.Files.ReadDir(".")
	if err != nil {
		return nil, fmt.Errorf("list embedded bank: %w", err)
	}
	files := make([]spreadsheet.File, len(entries))
	for index, entry := range entries {
		data, err := content.Files.ReadFile(entry.Name())
		if err != nil {
			return nil, fmt.Errorf("read embedded bank: %w", err)
		}
		files[index] = spreadsheet.File{Name: entry.Name(), Content: data}
	}
	return files, nil
}
