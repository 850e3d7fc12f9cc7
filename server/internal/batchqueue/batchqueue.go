// Package batchqueue moves work from request goroutines to one background goroutine.
package batchqueue

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"
)

const (
	// batchInterval bounds the number of batches under load. An idle queue processes an item at once.
	batchInterval  = 25 * time.Millisecond
	retryInterval  = time.Second
	processTimeout = 2 * time.Second
)

// Queue holds a set of pending items in memory: equal items merge, and order is not kept.
type Queue[Item comparable] struct {
	processBatch func(ctx context.Context, items []Item) error
	logger       *slog.Logger
	itemsAdded   chan struct{}

	mutex        sync.Mutex
	pendingItems map[Item]struct{}
}

// New returns a Queue that retries the items of a batch until processBatch succeeds.
func New[Item comparable](processBatch func(ctx context.Context, items []Item) error, logger *slog.Logger) *Queue[Item] {
	return &Queue[Item]{
		processBatch: processBatch,
		logger:       logger,
		itemsAdded:   make(chan struct{}, 1),
		pendingItems: map[Item]struct{}{},
	}
}

// Add never waits for a batch in progress.
func (q *Queue[Item]) Add(items ...Item) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for _, item := range items {
		q.pendingItems[item] = struct{}{}
	}
	select {
	case q.itemsAdded <- struct{}{}:
	default:
	}
}

// Run processes batches until ctx is canceled, and then the remaining items once.
func (q *Queue[Item]) Run(ctx context.Context) {
	defer q.processPendingItems(ctx)
	for waitForValue(ctx, q.itemsAdded) {
		delay := q.processPendingItems(ctx)
		if !waitForValue(ctx, time.After(delay)) {
			return
		}
	}
}

// processPendingItems returns the delay before the next batch.
func (q *Queue[Item]) processPendingItems(ctx context.Context) time.Duration {
	items := q.takePendingItems()
	if len(items) == 0 {
		return 0
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), processTimeout)
	defer cancel()
	if err := q.processBatch(ctx, items); err != nil {
		q.logger.WarnContext(ctx, "batch failed", "item_count", len(items), "error", err)
		q.Add(items...)
		return retryInterval
	}
	return batchInterval
}

func (q *Queue[Item]) takePendingItems() []Item {
	q.mutex.Lock()
	items := q.pendingItems
	q.pendingItems = map[Item]struct{}{}
	q.mutex.Unlock()
	return slices.Collect(maps.Keys(items))
}

// waitForValue returns false if ctx is canceled first.
func waitForValue[Value any](ctx context.Context, channel <-chan Value) bool {
	select {
	case <-channel:
		return true
	case <-ctx.Done():
		return false
	}
}
