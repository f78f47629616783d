package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"sealsheet/server/internal/config"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/tenant"
)

func newMigrateCommand(variables environment) *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: withDatabase(variables, func(command *cobra.Command, db *database.DB, _ []string) error {
			if err := db.Migrate(command.Context()); err != nil {
				return err
			}
			return printLine(command, "The database is up to date.")
		}),
	}
}

func newSignUpLinkCommand(variables environment) *cobra.Command {
	return &cobra.Command{
		Use:   "signup-link",
		Short: "Print a link that creates one tenant while OPEN_SIGN_UP is false",
		Args:  cobra.NoArgs,
		RunE: withDatabase(variables, func(command *cobra.Command, db *database.DB, _ []string) error {
			settings, err := config.Load[config.Links](variables)
			if err != nil {
				return err
			}
			link, err := tenant.CreateSignUpLink(command.Context(), db, settings.PublicURL)
			if err != nil {
				return err
			}
			return printLine(command, "%s", link)
		}),
	}
}

func newResetSyncEpochCommand(variables environment) *cobra.Command {
	return &cobra.Command{
		Use:   "reset-sync-epoch",
		Short: "After a restore, make every device sync from the start and resend its submissions",
		Args:  cobra.NoArgs,
		RunE: withDatabase(variables, func(command *cobra.Command, db *database.DB, _ []string) error {
			epoch, err := db.ResetSyncEpoch(command.Context())
			if err != nil {
				return err
			}
			return printLine(command, "The sync epoch is now %s.", epoch)
		}),
	}
}

// printLine writes to standard output; cobra's own Printf writes to standard error.
func printLine(command *cobra.Command, format string, arguments ...any) error {
	_, err := fmt.Fprintf(command.OutOrStdout(), format+"\n", arguments...)
	return err
}
