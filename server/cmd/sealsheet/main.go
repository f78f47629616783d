// Command sealsheet runs the Sealsheet server and the operator's tasks.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"sealsheet/server/internal/config"
	"sealsheet/server/internal/database"
)

// environment maps the names of environment variables to their values.
type environment = map[string]string

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	// Restoring the default handling lets a second signal end a slow shutdown.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand(env.ToMap(os.Environ())).ExecuteContext(ctx); err != nil {
		os.Exit(1)
	}
}

func newRootCommand(variables environment) *cobra.Command {
	root := &cobra.Command{
		Use:               "sealsheet",
		Short:             "The Sealsheet server. Settings come from environment variables.",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newServeCommand(variables),
		newMigrateCommand(variables),
		newTenantCommand(variables),
		newSignUpLinkCommand(variables),
		newResetSyncEpochCommand(variables),
	)
	return root
}

type runFunc = func(command *cobra.Command, arguments []string) error

// withDatabase opens DATABASE_URL for the duration of run.
func withDatabase(variables environment, run func(command *cobra.Command, db *database.DB, arguments []string) error) runFunc {
	return func(command *cobra.Command, arguments []string) error {
		settings, err := config.Load[config.Database](variables)
		if err != nil {
			return err
		}
		db, err := database.Open(command.Context(), settings.DatabaseURL)
		if err != nil {
			return err
		}
		defer db.Close()
		return run(command, db, arguments)
	}
}
