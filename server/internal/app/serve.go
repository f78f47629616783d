package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"
)

const (
	readHeaderTimeout = 20 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
	shutdownTimeout   = 20 * time.Second
)

// Serve handles requests and jobs until ctx ends, and then lets those in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer a.services.Blobs.Close()
	logger := a.services.Logger

	// The feed outlives the requests, so that their notifications are still sent.
	feedCtx, stopFeed := context.WithCancel(context.WithoutCancel(ctx))
	var feedGroup sync.WaitGroup
	feedGroup.Go(func() { a.services.Feed.Run(feedCtx) })
	defer feedGroup.Wait()
	defer stopFeed()

	if err := a.jobRunner.Start(ctx); err != nil {
		return err
	}
	// There is no read or write timeout: the router extends deadlines while a transfer makes progress.
	server := &http.Server{
		Handler:           a.router,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return errors.Join(err, a.shutDown(server))
	case <-ctx.Done():
		return a.shutDown(server)
	}
}

func (a *App) shutDown(server *http.Server) error {
	a.services.Logger.Info("shutting down")
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		a.services.Logger.Warn("closing connections with unfinished requests", "error", err)
	}
	return errors.Join(server.Close(), a.jobRunner.Stop())
}
