package jobs_test

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/internal/jobs"
	"witmark/server/internal/testsupport"
)

func newQueue(t *testing.T) *jobs.Queue {
	client, prefix := testsupport.NewRedis(t)
	return jobs.NewQueue(client, prefix, 20*time.Millisecond, slog.New(slog.DiscardHandler))
}

// requireJobRuns runs queue until it has executed a job called "example".
func requireJobRuns(t *testing.T, queue *jobs.Queue, schedule string) {
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	err := queue.Run(ctx, []jobs.Job{{Name: "example", Schedule: schedule, Run: func(context.Context) error {
		cancel()
		return nil
	}}})

	require.NoError(t, err)
	require.ErrorIs(t, ctx.Err(), context.Canceled)
}

func TestJobRunsOnItsSchedule(t *testing.T) {
	requireJobRuns(t, newQueue(t), "@every 1s")
}

func TestEnqueuedJobRunsAheadOfItsSchedule(t *testing.T) {
	queue := newQueue(t)

	queue.TryEnqueue(t.Context(), "example")

	requireJobRuns(t, queue, "@yearly")
}

func TestJobOfACanceledRequestIsEnqueued(t *testing.T) {
	queue := newQueue(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	queue.TryEnqueue(ctx, "example")

	requireJobRuns(t, queue, "@yearly")
}
