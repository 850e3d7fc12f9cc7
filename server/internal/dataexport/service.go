// Package dataexport gives users a copy of everything that is stored about them.
package dataexport

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/clock"
	"witmark/server/internal/jobs"
	"witmark/server/internal/objectstore"
	"witmark/server/internal/postgres"
	"witmark/server/internal/ratelimit"
)

const exportLifetime = 24 * time.Hour

var (
	requestRateLimit = ratelimit.Rule{Name: "data_exports", Count: 10, Period: time.Hour}
	errNoExport      = apperror.New(api.ErrorCodeNotFound, "the user has no export, or it has expired")
)

// Service holds the dependencies of the export operations and jobs.
type Service struct {
	Pool    *pgxpool.Pool
	Clock   clock.Clock
	Store   *objectstore.Store
	Jobs    *jobs.Queue
	Limiter *ratelimit.Limiter
}

type storedExport struct {
	api.DataExport
	id uuid.UUID
}

// StartExport replaces the user's export with a pending one, unless it is pending already.
func (s *Service) StartExport(ctx context.Context, userID uuid.UUID) (api.DataExport, error) {
	if err := s.Limiter.Consume(ctx, requestRateLimit, userID.String()); err != nil {
		return api.DataExport{}, err
	}
	now := s.Clock.Now()
	var export storedExport
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		export, err = findExport(ctx, tx, userID, now)
		if errors.Is(err, errNoExport) || (err == nil && export.Status != api.DataExportStatusPending) {
			export, err = replaceExport(ctx, tx, userID, now)
		}
		return err
	})
	if err != nil {
		return api.DataExport{}, err
	}
	s.Jobs.TryEnqueue(ctx, BuildJobName, objectstore.DeletionJobName)
	return export.DataExport, nil
}

// GetExport returns the status of the user's export.
func (s *Service) GetExport(ctx context.Context, userID uuid.UUID) (api.DataExport, error) {
	export, err := findExport(ctx, s.Pool, userID, s.Clock.Now())
	return export.DataExport, err
}

// DownloadExport returns the JSON document of the user's ready export.
func (s *Service) DownloadExport(ctx context.Context, userID uuid.UUID) ([]byte, error) {
	export, err := findExport(ctx, s.Pool, userID, s.Clock.Now())
	if err != nil {
		return nil, err
	}
	if export.Status != api.DataExportStatusReady {
		return nil, apperror.New(api.ErrorCodeNotFound, "the export has status=%s", export.Status)
	}
	return s.Store.GetObject(ctx, formatObjectKey(export.id))
}

// DeleteExpiredExports deletes the rows of expired exports. replaceExport has already scheduled
// the deletion of their objects.
func (s *Service) DeleteExpiredExports(ctx context.Context) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM data_exports WHERE expires_at <= $1`, s.Clock.Now()); err != nil {
		return fmt.Errorf("delete expired exports: %w", err)
	}
	return nil
}

// DeleteExport deletes the export of userID, if there is one, and schedules its object's deletion.
// It waits for a build in progress, which would otherwise upload the object afterwards.
func DeleteExport(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) error {
	var exportID uuid.UUID
	err := tx.QueryRow(ctx, `DELETE FROM data_exports WHERE user_id = $1 RETURNING id`, userID).Scan(&exportID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("delete export of user_id=%s: %w", userID, err)
	}
	return objectstore.ScheduleDeletion(ctx, tx, formatObjectKey(exportID), now)
}

func replaceExport(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) (storedExport, error) {
	if err := DeleteExport(ctx, tx, userID, now); err != nil {
		return storedExport{}, err
	}
	export := storedExport{
		DataExport: api.DataExport{Status: api.DataExportStatusPending, RequestedAt: now, ExpiresAt: now.Add(exportLifetime)},
		id:         uuid.New(),
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO data_exports (user_id, id, status, requested_at, expires_at) VALUES ($1, $2, $3, $4, $5)`,
		userID, export.id, export.Status, export.RequestedAt, export.ExpiresAt)
	if err != nil {
		return storedExport{}, fmt.Errorf("insert export of user_id=%s: %w", userID, err)
	}
	return export, objectstore.ScheduleDeletion(ctx, tx, formatObjectKey(export.id), export.ExpiresAt)
}

func findExport(ctx context.Context, database postgres.Querier, userID uuid.UUID, now time.Time) (storedExport, error) {
	var export storedExport
	err := database.QueryRow(ctx, `
		SELECT id, status, requested_at, expires_at FROM data_exports WHERE user_id = $1 AND expires_at > $2`,
		userID, now).Scan(&export.id, &export.Status, &export.RequestedAt, &export.ExpiresAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return storedExport{}, errNoExport
	}
	if err != nil {
		return storedExport{}, fmt.Errorf("find export of user_id=%s: %w", userID, err)
	}
	return export, nil
}

func formatObjectKey(exportID uuid.UUID) string {
	return "exports/" + exportID.String() + ".json"
}
