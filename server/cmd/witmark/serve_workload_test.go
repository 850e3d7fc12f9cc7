//go:build unix

package main

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"witmark/server/api"
	"witmark/server/dev/apitest"
)

const retryDelay = 20 * time.Millisecond

// errRetryable marks the results that an outage may have: no complete response, or status 503.
var errRetryable = errors.New("the request can be retried")

// acknowledgement holds what a response to POST /attempts told the client.
type acknowledgement struct {
	UserID      uuid.UUID
	ClientID    uuid.UUID
	Delta       int
	RatingAfter int
}

// workload answers History questions as several users, and retries each request as the app does.
type workload struct {
	server     *serverProcess
	retryCount atomic.Int64
	isStopping atomic.Bool

	mutex            sync.Mutex
	acknowledgements []acknowledgement
}

// answerUntilStopped sends four concurrent attempts at a time, one per option, so that deltas of
// both signs compete for one rating.
func (w *workload) answerUntilStopped(ctx context.Context, userID uuid.UUID, accessToken string) error {
	for !w.isStopping.Load() {
		var page api.FeedPage
		if err := w.sendWithRetries(ctx, accessToken, http.MethodGet, "/feed?category=history&count=4", nil, &page); err != nil {
			return err
		}
		var attempts errgroup.Group
		for chosenIndex, card := range page.Cards {
			attempts.Go(func() error {
				return w.submitAttempt(ctx, userID, accessToken, apitest.NewAttempt(card.QuestionID, chosenIndex))
			})
		}
		if err := attempts.Wait(); err != nil {
			return err
		}
	}
	return nil
}

func (w *workload) submitAttempt(ctx context.Context, userID uuid.UUID, accessToken string, request api.AttemptRequest) error {
	body, err := json.Marshal(request)
	if err != nil {
		return err
	}
	var result api.AttemptResult
	if err := w.sendWithRetries(ctx, accessToken, http.MethodPost, "/attempts", body, &result); err != nil {
		return err
	}
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.acknowledgements = append(w.acknowledgements, acknowledgement{userID, request.ClientID, result.Delta, result.RatingAfter})
	return nil
}

func (w *workload) countAcknowledgements() int {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return len(w.acknowledgements)
}

func (w *workload) sendWithRetries(ctx context.Context, accessToken, method, path string, body []byte, result any) error {
	for ctx.Err() == nil {
		if err := w.sendRequest(ctx, accessToken, method, path, body, result); !errors.Is(err, errRetryable) {
			return err
		}
		w.retryCount.Add(1)
		time.Sleep(retryDelay)
	}
	return ctx.Err()
}

func (w *workload) sendRequest(ctx context.Context, accessToken, method, path string, body []byte, result any) error {
	address := w.server.address.Load()
	if address == nil {
		return errRetryable
	}
	request, err := http.NewRequestWithContext(ctx, method, "http://"+*address+path, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+accessToken)
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return errRetryable
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if err != nil || response.StatusCode == http.StatusServiceUnavailable {
		return errRetryable
	}
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("%s %s: status=%d body=%s", method, path, response.StatusCode, responseBody)
	}
	return json.Unmarshal(responseBody, result)
}
