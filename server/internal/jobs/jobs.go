// Package jobs runs background work on asynq.
//
// A job has no payload: it finds its pending work in PostgreSQL. It runs on a schedule, and also
// on demand, so work is only delayed when Redis is unreachable or loses its data.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount    = 4
	maxRetryCount  = 3
	enqueueTimeout = 2 * time.Second
)

// Job is one kind of background work.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	// Run must be idempotent, and safe to run on several instances at once.
	Run func(ctx context.Context) error
}

// Queue distributes jobs among the server instances that use the same queue name.
type Queue struct {
	redis        *redis.Client
	name         string
	pollInterval time.Duration
	logger       *slog.Logger
}

// NewQueue returns a Queue whose idle workers check for work every pollInterval.
func NewQueue(client *redis.Client, name string, pollInterval time.Duration, logger *slog.Logger) *Queue {
	return &Queue{redis: client, name: name, pollInterval: pollInterval, logger: logger}
}

// TryEnqueue requests a run of each job ahead of its schedule. It only logs a failure, because the
// next scheduled run does the same work.
func (q *Queue) TryEnqueue(ctx context.Context, jobNames ...string) {
	// The caller has committed the work, so a client that disconnects must not delay it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	client := asynq.NewClientFromRedisClient(q.redis)
	for _, jobName := range jobNames {
		if _, err := client.EnqueueContext(ctx, q.newTask(jobName)); err != nil {
			q.logger.WarnContext(ctx, "jobs deferred to their schedule", "jobs", jobNames, "error", err)
			return
		}
	}
}

// Run schedules and executes jobs until ctx is canceled, then waits for the running ones.
func (q *Queue) Run(ctx context.Context, jobs []Job) error {
	logger := asynqLogger{q.logger}
	mux := asynq.NewServeMux()
	// A scheduler closes its Redis client on shutdown, so it cannot share q.redis.
	scheduler := asynq.NewScheduler(toAsynqOptions(q.redis.Options()), &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	for _, job := range jobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		// Every instance's scheduler enqueues the task; Unique drops those that overlap.
		if _, err := scheduler.Register(job.Schedule, q.newTask(job.Name), asynq.Unique(time.Minute)); err != nil {
			return fmt.Errorf("schedule job=%s: %w", job.Name, err)
		}
	}
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{q.name: 1},
		TaskCheckInterval: q.pollInterval,
		Logger:            logger,
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			q.logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

func (q *Queue) newTask(jobName string) *asynq.Task {
	return asynq.NewTask(jobName, nil, asynq.Queue(q.name), asynq.MaxRetry(maxRetryCount))
}

func toAsynqOptions(options *redis.Options) asynq.RedisClientOpt {
	return asynq.RedisClientOpt{
		Network: options.Network, Addr: options.Addr, DB: options.DB,
		Username: options.Username, Password: options.Password, TLSConfig: options.TLSConfig,
	}
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
