package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// ReadThenWrite runs one transaction in two round trips. The first begins it and runs the queries
// of queueReads; the second runs those of queueWrites and commits. An error rolls it back.
func ReadThenWrite(ctx context.Context, pool *pgxpool.Pool, queueReads func(*pgx.Batch), queueWrites func(*pgx.Batch) error) error {
	connection, err := pool.Acquire(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	defer connection.Release()

	if err := sendBatches(ctx, connection, queueReads, queueWrites); err != nil {
		// If the rollback fails too, Release closes the connection, which ends the transaction.
		_, _ = connection.Exec(ctx, "ROLLBACK")
		return err
	}
	return nil
}

func sendBatches(ctx context.Context, connection *pgxpool.Conn, queueReads func(*pgx.Batch), queueWrites func(*pgx.Batch) error) error {
	reads := &pgx.Batch{}
	reads.Queue("BEGIN")
	queueReads(reads)
	if err := connection.SendBatch(ctx, reads).Close(); err != nil {
		return err
	}
	writes := &pgx.Batch{}
	if err := queueWrites(writes); err != nil {
		return err
	}
	writes.Queue("COMMIT")
	return connection.SendBatch(ctx, writes).Close()
}

// CollectInto returns a batch callback that stores each row in a struct, by column position.
// Without rows, target becomes an empty slice, not nil.
func CollectInto[T any](target *[]T) func(pgx.Rows) error {
	return CollectWith(target, pgx.RowToStructByPos[T])
}

// CollectWith is CollectInto for rows that scanRow converts.
func CollectWith[T any](target *[]T, scanRow pgx.RowToFunc[T]) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*target, err = pgx.CollectRows(rows, scanRow)
		return err
	}
}

// ScanIfPresent returns a batch callback that scans one row. Without a row, targets are unchanged.
func ScanIfPresent(targets ...any) func(pgx.Row) error {
	return func(row pgx.Row) error {
		if err := row.Scan(targets...); !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		return nil
	}
}
