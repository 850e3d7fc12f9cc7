package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"witmark/server/internal/question"
)

func newReportsCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "reports",
		Short: "List the players' open reports of faulty questions",
		Args:  cobra.NoArgs,
		RunE:  runWithDatabase(showReports),
	}
	command.AddCommand(newResolveCommand())
	return command
}

func showReports(command *cobra.Command, pool *pgxpool.Pool, _ []string) error {
	reports, err := question.ListOpenReports(command.Context(), pool)
	if err != nil {
		return err
	}
	output := command.OutOrStdout()
	fmt.Fprintf(output, "Open reports: %d\n", len(reports))
	for index, report := range reports {
		if index == 0 || report.Question.ID != reports[index-1].Question.ID {
			printQuestion(output, report.Question, [question.OptionCount]string{})
			fmt.Fprintf(output, "  Explanation: %q\n", report.Question.Explanation)
		}
		printReport(output, report)
	}
	return nil
}

func printReport(output io.Writer, report question.Report) {
	fmt.Fprintf(output, "  Report %d, %s, %s", report.ID, report.CreatedAt.Format(time.DateOnly), report.Reason)
	if report.Note != "" {
		// %q escapes line breaks, terminal control sequences and bidirectional overrides.
		fmt.Fprintf(output, ": %q", report.Note)
	}
	fmt.Fprintln(output)
}

func newResolveCommand() *cobra.Command {
	var questionID string
	command := &cobra.Command{
		Use:   "resolve {REPORT_ID... | --question ID}",
		Short: "Close open reports",
		Args: func(_ *cobra.Command, reportIDs []string) error {
			if (len(reportIDs) > 0) == (questionID != "") {
				return errors.New("pass either one or more report ids, or --question")
			}
			return nil
		},
		RunE: runWithDatabase(func(command *cobra.Command, pool *pgxpool.Pool, reportIDs []string) error {
			resolvedCount, err := resolveReports(command.Context(), pool, questionID, reportIDs)
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "%d resolved.\n", resolvedCount)
			return nil
		}),
	}
	command.Flags().StringVar(&questionID, "question", "", "close every open report of the question with this `id`")
	return command
}

func resolveReports(ctx context.Context, pool *pgxpool.Pool, questionID string, arguments []string) (int, error) {
	if questionID != "" {
		return question.ResolveQuestionReports(ctx, pool, questionID, time.Now())
	}
	reportIDs := make([]int64, len(arguments))
	for index, argument := range arguments {
		reportID, err := strconv.ParseInt(argument, 10, 64)
		if err != nil {
			return 0, fmt.Errorf("the report id %q is not a number; to pass a question's id, use --question", argument)
		}
		reportIDs[index] = reportID
	}
	return question.ResolveReports(ctx, pool, reportIDs, time.Now())
}
