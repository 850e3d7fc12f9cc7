package httpapi

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/internal/apperror"
)

// HealthHandlers implements the operations tagged "operations".
type HealthHandlers struct {
	Pool *pgxpool.Pool
}

func (HealthHandlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

func (HealthHandlers) ProbeHealth(context.Context, ProbeHealthRequestObject) (ProbeHealthResponseObject, error) {
	return ProbeHealth204Response{}, nil
}

// GetReadiness checks only PostgreSQL, because players can answer without any other service.
func (h HealthHandlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, apperror.NewUnavailable("the database", err)
	}
	return GetReadiness204Response{}, nil
}
