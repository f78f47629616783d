package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"

	"github.com/spf13/cobra"

	"sealsheet/server/internal/app"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/database"
)

func newServeCommand(variables environment) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Migrate the database, then serve the API and the portal and run background jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load[config.Config](variables)
			if err != nil {
				return err
			}
			configureGarbageCollector(variables)
			logHandler := slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel})
			return runServer(command.Context(), settings, slog.New(logHandler))
		},
	}
}

func runServer(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	application, err := app.New(settings, db, logger)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	return application.Serve(ctx, listener)
}
