package main

import (
	"fmt"
	"io"
	"text/tabwriter"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"witmark/server/internal/category"
	"witmark/server/internal/question"
)

func newStatsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "stats",
		Short: "Show coverage per category and tier, and the questions whose answers suggest a wrong key",
		Args:  cobra.NoArgs,
		RunE:  runWithDatabase(showStats),
	}
}

func showStats(command *cobra.Command, pool *pgxpool.Pool, _ []string) error {
	questions, err := question.ListAll(command.Context(), pool)
	if err != nil {
		return err
	}
	suspects, err := question.ListSuspectKeys(command.Context(), pool)
	if err != nil {
		return err
	}
	if err := printCoverage(command.OutOrStdout(), questions); err != nil {
		return err
	}
	printSuspectKeys(command.OutOrStdout(), suspects)
	return nil
}

func printCoverage(output io.Writer, questions []question.Question) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprint(table, "category\t")
	for _, tier := range question.Tiers {
		fmt.Fprintf(table, "%s\t", tier)
	}
	fmt.Fprintln(table, "active\tinactive")

	byCategory, total := question.ComputeCoverage(questions)
	for _, name := range category.All {
		printCoverageRow(table, string(name), byCategory[name])
	}
	printCoverageRow(table, "total", total)
	return table.Flush()
}

func printCoverageRow(table io.Writer, label string, coverage question.Coverage) {
	fmt.Fprintf(table, "%s\t", label)
	for _, tier := range question.Tiers {
		fmt.Fprintf(table, "%d\t", coverage.ActiveCountByTier[tier])
	}
	fmt.Fprintf(table, "%d\t%d\n", coverage.ActiveCount, coverage.InactiveCount)
}

func printSuspectKeys(output io.Writer, suspects []question.Distribution) {
	fmt.Fprintf(output, "\nQuestions whose first attempts (%d or more) suggest a wrong key: %d\n", question.MinAttemptCount, len(suspects))
	for _, suspect := range suspects {
		var countLabels [question.OptionCount]string
		for index, chosenCount := range suspect.ChosenCounts {
			countLabels[index] = fmt.Sprintf("%5d chose ", chosenCount)
		}
		printQuestion(output, suspect.Question, countLabels)
	}
}
