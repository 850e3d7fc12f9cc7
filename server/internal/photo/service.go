// Package photo stores profile photos and decides who may see them.
package photo

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/clock"
	"witmark/server/internal/jobs"
	"witmark/server/internal/objectstore"
	"witmark/server/internal/ratelimit"
)

// unreferencedUploadLifetime is how long an object remains if its upload request fails midway.
const unreferencedUploadLifetime = time.Hour

var uploadRateLimit = ratelimit.Rule{Name: "photo_uploads", Count: 20, Period: time.Hour}

// decodeSemaphore bounds the process's memory: one image can take several hundred megabytes.
var decodeSemaphore = semaphore.NewWeighted(2)

// Service holds the dependencies of the photo operations.
type Service struct {
	Pool    *pgxpool.Pool
	Clock   clock.Clock
	Store   *objectstore.Store
	Jobs    *jobs.Queue
	Limiter *ratelimit.Limiter
}

// SetPhoto replaces the photo of userID with a thumbnail of upload.
func (s *Service) SetPhoto(ctx context.Context, userID uuid.UUID, upload []byte) error {
	if err := s.Limiter.Consume(ctx, uploadRateLimit, userID.String()); err != nil {
		return err
	}
	thumbnail, err := encodeThumbnailWithinMemoryLimit(ctx, upload)
	if err != nil {
		return err
	}
	photoID := uuid.New()
	key := formatObjectKey(photoID)
	if err := objectstore.ScheduleDeletion(ctx, s.Pool, key, s.Clock.Now().Add(unreferencedUploadLifetime)); err != nil {
		return err
	}
	if err := s.Store.PutObject(ctx, key, "image/jpeg", thumbnail); err != nil {
		return err
	}
	return s.commitPhotoID(ctx, userID, &photoID)
}

// DeletePhoto removes the photo of userID, if there is one.
func (s *Service) DeletePhoto(ctx context.Context, userID uuid.UUID) error {
	return s.commitPhotoID(ctx, userID, nil)
}

// GetPhoto returns the JPEG of ownerID to that user, and to users who share a guild with them.
func (s *Service) GetPhoto(ctx context.Context, viewerID, ownerID uuid.UUID) ([]byte, error) {
	var photoID uuid.UUID
	err := s.Pool.QueryRow(ctx, `
		SELECT photo_id FROM users
		WHERE id = $2 AND photo_id IS NOT NULL AND (id = $1 OR EXISTS (
			SELECT FROM guild_members AS viewer JOIN guild_members AS owner USING (guild_id)
			WHERE viewer.user_id = $1 AND owner.user_id = $2))`, viewerID, ownerID).Scan(&photoID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.New(api.ErrorCodeNotFound, "userId=%s has no photo that the caller may see", ownerID)
	}
	if err != nil {
		return nil, fmt.Errorf("find photo of user_id=%s: %w", ownerID, err)
	}
	return s.Store.GetObject(ctx, formatObjectKey(photoID))
}

func (s *Service) commitPhotoID(ctx context.Context, userID uuid.UUID, photoID *uuid.UUID) error {
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		return ReplacePhotoID(ctx, tx, userID, photoID, s.Clock.Now())
	})
	if err != nil {
		return err
	}
	s.Jobs.TryEnqueue(ctx, objectstore.DeletionJobName)
	return nil
}

// ReplacePhotoID makes photoID, which may be nil, the photo of userID, and schedules the deletion of
// the previous photo's object.
func ReplacePhotoID(ctx context.Context, tx pgx.Tx, userID uuid.UUID, photoID *uuid.UUID, now time.Time) error {
	var previousID *uuid.UUID
	err := tx.QueryRow(ctx, `SELECT photo_id FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID).Scan(&previousID)
	if err != nil {
		return fmt.Errorf("lock photo_id of user_id=%s: %w", userID, err)
	}
	if _, err := tx.Exec(ctx, `UPDATE users SET photo_id = $2 WHERE id = $1`, userID, photoID); err != nil {
		return fmt.Errorf("update photo_id of user_id=%s: %w", userID, err)
	}
	if photoID != nil {
		if err := objectstore.UnscheduleDeletion(ctx, tx, formatObjectKey(*photoID)); err != nil {
			return err
		}
	}
	if previousID == nil {
		return nil
	}
	return objectstore.ScheduleDeletion(ctx, tx, formatObjectKey(*previousID), now)
}

func encodeThumbnailWithinMemoryLimit(ctx context.Context, upload []byte) ([]byte, error) {
	if err := decodeSemaphore.Acquire(ctx, 1); err != nil {
		return nil, apperror.NewUnavailable("photo processing", err)
	}
	defer decodeSemaphore.Release(1)
	return encodeThumbnail(upload)
}

func formatObjectKey(photoID uuid.UUID) string {
	return "photos/" + photoID.String() + ".jpg"
}
