package main

import (
	"errors"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"witmark/server/internal/question/importer"
	"witmark/server/internal/spreadsheet"
)

type importFlags struct {
	isBank   bool
	isDryRun bool
}

func newImportCommand() *cobra.Command {
	var flags importFlags
	command := &cobra.Command{
		Use:   "import {FILE... | --bank}",
		Short: "Create and update questions from CSV and XLSX files",
		Long: fmt.Sprintf("Create and update questions, by id, from CSV and XLSX files. Any fault prevents the whole import.\n"+
			"A file can have %d MiB and %d rows. `witmark questions export` writes a file with every column.",
			spreadsheet.MaxFileBytes>>20, spreadsheet.MaxRowCount),
		Args: flags.validatePaths,
		RunE: runWithDatabase(flags.runImport),
	}
	command.Flags().BoolVar(&flags.isBank, "bank", false, "create the questions of the built-in bank that the database lacks; update none")
	command.Flags().BoolVar(&flags.isDryRun, "dry-run", false, "check the files and list the changes, but write nothing")
	return command
}

func (f *importFlags) validatePaths(_ *cobra.Command, paths []string) error {
	if hasPaths := len(paths) > 0; hasPaths == f.isBank {
		return errors.New("pass either one or more files, or --bank")
	}
	return nil
}

func (f *importFlags) runImport(command *cobra.Command, pool *pgxpool.Pool, paths []string) error {
	result, err := f.importQuestions(command, pool, paths)
	if err != nil {
		return err
	}
	for _, warning := range result.Warnings {
		command.PrintErrln("Warning:", warning)
	}
	printImportResult(command.OutOrStdout(), result, f.isDryRun)
	return nil
}

func (f *importFlags) importQuestions(command *cobra.Command, pool *pgxpool.Pool, paths []string) (importer.Result, error) {
	options := importer.Options{IsDryRun: f.isDryRun}
	if isTerminal(command.ErrOrStderr()) {
		display := progressDisplay{output: command.ErrOrStderr()}
		defer display.clearBar()
		options.OnStage = display.startStage
	}
	if f.isBank {
		return importer.ImportBank(command.Context(), pool, options)
	}
	files, err := loadFiles(paths)
	if err != nil {
		return importer.Result{}, err
	}
	return importer.ImportFiles(command.Context(), pool, files, options)
}

func loadFiles(paths []string) ([]spreadsheet.File, error) {
	files := make([]spreadsheet.File, len(paths))
	errs := make([]error, len(paths))
	for index, path := range paths {
		files[index], errs[index] = spreadsheet.LoadFile(path)
	}
	return files, errors.Join(errs...)
}

func printImportResult(output io.Writer, result importer.Result, isDryRun bool) {
	if isDryRun {
		for _, update := range result.Updates {
			fmt.Fprintf(output, "%s would change in %v\n", update.QuestionID, update.Columns)
		}
		fmt.Fprint(output, "Dry run, nothing written: ")
	}
	fmt.Fprintf(output, "%d created, %d updated, %d unchanged.\n", result.CreatedCount, len(result.Updates), result.UnchangedCount)
}
