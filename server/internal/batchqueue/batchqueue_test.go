package batchqueue_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/batchqueue"
)

// fixture runs a queue whose batches each wait for the test to receive them and send a result.
type fixture struct {
	*batchqueue.Queue[string]
	batches chan []string
	results chan error
	stop    context.CancelFunc
}

func startQueue(t *testing.T) fixture {
	ctx, stop := context.WithCancel(t.Context())
	batches, results := make(chan []string), make(chan error)
	queue := batchqueue.New(func(ctx context.Context, items []string) error {
		assert.NoError(t, ctx.Err())
		batches <- items
		return <-results
	}, slog.New(slog.DiscardHandler))
	go queue.Run(ctx)
	return fixture{Queue: queue, batches: batches, results: results, stop: stop}
}

func (f fixture) finishBatch(result error) []string {
	items := <-f.batches
	f.results <- result
	return items
}

func TestItemsAddedDuringABatchMergeIntoTheNext(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue := startQueue(t)
		queue.Add("a")
		<-queue.batches

		queue.Add("a", "b")
		queue.Add("b")
		queue.results <- nil

		require.ElementsMatch(t, []string{"a", "b"}, queue.finishBatch(nil))
	})
}

func TestAFailedBatchIsRetried(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue := startQueue(t)
		queue.Add("a")

		queue.finishBatch(errors.New("unavailable"))

		require.Equal(t, []string{"a"}, queue.finishBatch(nil))
	})
}

func TestPendingItemsAreProcessedOnShutdown(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue := startQueue(t)
		queue.Add("a")
		queue.finishBatch(nil)

		queue.Add("b")
		queue.stop()

		require.Equal(t, []string{"b"}, queue.finishBatch(nil))
	})
}
