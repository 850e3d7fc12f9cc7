package main

import (
	"fmt"
	"io"
	"os"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"witmark/server/internal/question"
	"witmark/server/internal/question/questionfile"
	"witmark/server/internal/spreadsheet"
)

func newExportCommand() *cobra.Command {
	var canOverwrite bool
	command := &cobra.Command{
		Use:   "export FILE",
		Short: "Write every question to a .csv or .xlsx file",
		Args:  cobra.ExactArgs(1),
		RunE: runWithDatabase(func(command *cobra.Command, pool *pgxpool.Pool, paths []string) error {
			return exportQuestions(command, pool, paths[0], canOverwrite)
		}),
	}
	command.Flags().BoolVar(&canOverwrite, "force", false, "replace FILE if it exists")
	return command
}

func exportQuestions(command *cobra.Command, pool *pgxpool.Pool, path string, canOverwrite bool) error {
	writeSheet, err := spreadsheet.SelectWriter(path)
	if err != nil {
		return err
	}
	// The file can hold edits that were never imported.
	if info, err := os.Stat(path); err == nil && info.Size() > 0 && !canOverwrite {
		return fmt.Errorf("%s exists; choose another name, or pass --force to replace it", path)
	}
	questions, err := question.ListAll(command.Context(), pool)
	if err != nil {
		return err
	}
	err = spreadsheet.SaveFile(path, func(output io.Writer) error { return questionfile.Write(output, writeSheet, questions) })
	if err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "%d exported to %s.\n", len(questions), path)
	return nil
}
