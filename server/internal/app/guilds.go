package app

import (
	"context"
	"sync"

	"github.com/prometheus/client_golang/prometheus"

	"witmark/server/internal/guild"
	"witmark/server/internal/httpapi"
	"witmark/server/internal/jobs"
	"witmark/server/internal/leaderboard"
	"witmark/server/internal/realtime"
)

func (a *App) newGuildHandlers() (httpapi.GuildHandlers, httpapi.LiveHandler) {
	leaderboards := &leaderboard.Service{Pool: a.Pool, Clock: a.Clock, Cache: leaderboard.NewCache(a.Clock)}
	hub := a.newHub()
	// The cache is the first listener, so that a client who refetches after an event misses it.
	bus := realtime.NewBus(a.redis, a.Config.RedisPrefix, a.Logger, leaderboards.Cache, hub)
	notifier := guild.NewNotifier(a.Pool, bus, a.Logger)
	a.Guilds = &guild.Service{Pool: a.Pool, Clock: a.Clock, Limiter: a.limiter, Notifier: notifier}

	// The run at midnight records the day's snapshots; the others cover new guilds and a missed run.
	a.Jobs = append(a.Jobs, jobs.Job{Name: leaderboard.SnapshotJobName, Schedule: "@hourly", Run: leaderboards.RecordSnapshots})
	a.backgroundTasks = append(a.backgroundTasks, func(ctx context.Context) error {
		runLiveUpdates(ctx, notifier, bus, hub)
		return nil
	})
	return httpapi.GuildHandlers{Guilds: a.Guilds, Leaderboards: leaderboards}, httpapi.LiveHandler{Hub: hub}
}

func (a *App) newHub() *realtime.Hub {
	hub := realtime.NewHub(realtime.HubOptions{
		Tokens: a.Tokens, Clock: a.Clock, Logger: a.Logger,
		FindForbiddenSubscriptions: func(ctx context.Context, subscriptions []realtime.Subscription) (map[realtime.Subscription]bool, error) {
			return guild.FindForbiddenSubscriptions(ctx, a.Pool, subscriptions)
		},
	})
	a.metrics.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "witmark_websocket_connections",
		Help: "Open WebSocket connections.",
	}, func() float64 { return float64(hub.CountConnections()) }))
	return hub
}

// runLiveUpdates stops bus after notifier, so that the last attempts still reach other instances.
func runLiveUpdates(ctx context.Context, notifier *guild.Notifier, bus *realtime.Bus, hub *realtime.Hub) {
	busCtx, stopBus := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	group.Go(func() { hub.Run(ctx) })
	group.Go(func() { bus.Run(busCtx) })
	notifier.Run(ctx)
	stopBus()
	group.Wait()
}
