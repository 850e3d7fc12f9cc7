package app

import (
	"context"

	"witmark/server/internal/account"
	"witmark/server/internal/apple"
	"witmark/server/internal/auth"
	"witmark/server/internal/dataexport"
	"witmark/server/internal/httpapi"
	"witmark/server/internal/jobs"
	"witmark/server/internal/mail"
	"witmark/server/internal/membership"
	"witmark/server/internal/objectstore"
	"witmark/server/internal/photo"
)

func (a *App) newAuthHandlers() (httpapi.AuthHandlers, error) {
	mailSender, err := mail.NewSender(a.Config.SMTP)
	if err != nil {
		return httpapi.AuthHandlers{}, err
	}
	appleClient, err := apple.NewClient(a.Config.Apple, a.Clock)
	if err != nil {
		return httpapi.AuthHandlers{}, err
	}
	service := &auth.Service{
		Pool: a.Pool, Clock: a.Clock, Logger: a.Logger, Tokens: a.Tokens, Mail: mailSender, Apple: appleClient,
		Limiter: a.limiter, RateLimits: a.Config.SignInRateLimits,
	}
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: "delete_expired_credentials", Schedule: "@hourly", Run: service.DeleteExpiredCredentials},
		jobs.Job{Name: auth.AppleRevocationJobName, Schedule: "@hourly", Run: service.RevokeAppleTokens},
	)
	return httpapi.AuthHandlers{Auth: service}, nil
}

func (a *App) newAccountHandlers() (httpapi.AccountHandlers, error) {
	store, err := objectstore.NewStore(a.Config.S3)
	if err != nil {
		return httpapi.AccountHandlers{}, err
	}
	exports := &dataexport.Service{Pool: a.Pool, Clock: a.Clock, Store: store, Jobs: a.queue, Limiter: a.limiter}
	deleteDueObjects := func(ctx context.Context) error { return store.DeleteDueObjects(ctx, a.Pool, a.Clock.Now()) }
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: dataexport.BuildJobName, Schedule: "@every 5m", Run: exports.BuildPendingExports},
		jobs.Job{Name: "delete_expired_exports", Schedule: "@hourly", Run: exports.DeleteExpiredExports},
		jobs.Job{Name: objectstore.DeletionJobName, Schedule: "@every 5m", Run: deleteDueObjects},
	)
	return httpapi.AccountHandlers{
		Accounts:   &account.Service{Pool: a.Pool, Clock: a.Clock, Jobs: a.queue, Notifier: a.Guilds.Notifier},
		Membership: &membership.Service{Pool: a.Pool, Clock: a.Clock, Verifier: a.ReceiptVerifier},
		Photos:     &photo.Service{Pool: a.Pool, Clock: a.Clock, Store: store, Jobs: a.queue, Limiter: a.limiter},
		Exports:    exports,
		Notifier:   a.Guilds.Notifier,
	}, nil
}
