package main

import (
	"fmt"
	"io"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"witmark/server/internal/postgres"
	"witmark/server/internal/question"
)

func newQuestionsCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "questions",
		Short: "Manage the question bank in DATABASE_URL; see docs/questions.md",
		// Without RunE, cobra would answer a misspelled subcommand with exit status 0.
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	command.AddCommand(newImportCommand(), newExportCommand(), newStatsCommand(), newReportsCommand())
	return command
}

// runWithDatabase returns a RunE function that calls action with a pool on the migrated DATABASE_URL.
func runWithDatabase(action func(*cobra.Command, *pgxpool.Pool, []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		pool, err := connectDatabase(command.Context())
		if err != nil {
			return err
		}
		defer pool.Close()
		if err := postgres.RequireCurrentSchema(command.Context(), pool); err != nil {
			return err
		}
		return action(command, pool, arguments)
	}
}

// printQuestion prints the stem and the options, each option after its entry of optionPrefixes.
func printQuestion(output io.Writer, source question.Question, optionPrefixes [question.OptionCount]string) {
	status := ""
	if !source.IsActive {
		status = " (inactive)"
	}
	fmt.Fprintf(output, "\n%s%s  %q\n", source.ID, status, source.Stem)
	for index, option := range source.Options {
		keyLabel := ""
		if index == source.CorrectIndex {
			keyLabel = " (key)"
		}
		fmt.Fprintf(output, "  %s  %s%q%s\n", question.FormatOptionLetter(index), optionPrefixes[index], option, keyLabel)
	}
}
