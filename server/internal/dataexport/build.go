package dataexport

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
)

// BuildJobName is the job that calls BuildPendingExports.
const BuildJobName = "build_exports"

// BuildPendingExports makes every pending export either ready or failed.
func (s *Service) BuildPendingExports(ctx context.Context) error {
	rows, _ := s.Pool.Query(ctx, `SELECT user_id FROM data_exports WHERE status = 'pending' ORDER BY requested_at`)
	userIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("list pending exports: %w", err)
	}
	var errs []error
	for _, userID := range userIDs {
		if err := s.buildExport(ctx, userID); err != nil {
			errs = append(errs, fmt.Errorf("build export of user_id=%s: %w", userID, err))
		}
	}
	return errors.Join(errs...)
}

// buildExport holds the export's row lock throughout, so other workers skip it, and it is still
// pending if this worker is interrupted.
func (s *Service) buildExport(ctx context.Context, userID uuid.UUID) error {
	var uploadErr error
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var exportID uuid.UUID
		err := tx.QueryRow(ctx, `
			SELECT id FROM data_exports WHERE user_id = $1 AND status = 'pending' AND expires_at > $2
			FOR UPDATE SKIP LOCKED`, userID, s.Clock.Now()).Scan(&exportID)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return err
		}
		// The savepoint keeps tx usable for recording a failed query.
		uploadErr = pgx.BeginFunc(ctx, tx, func(savepoint pgx.Tx) error {
			return s.uploadDocument(ctx, savepoint, userID, exportID)
		})
		status := api.DataExportStatusReady
		if uploadErr != nil {
			status = api.DataExportStatusFailed
		}
		_, err = tx.Exec(ctx, `UPDATE data_exports SET status = $2 WHERE user_id = $1`, userID, status)
		return err
	})
	return errors.Join(uploadErr, err)
}

func (s *Service) uploadDocument(ctx context.Context, tx pgx.Tx, userID, exportID uuid.UUID) error {
	document, err := readDocument(ctx, tx, userID)
	if err != nil {
		return err
	}
	return s.Store.PutObject(ctx, formatObjectKey(exportID), "application/json", document)
}
