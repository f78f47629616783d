package main

import (
	"fmt"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"sealsheet/server/internal/blob"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/tenant"
)

const (
	bytesPerGigabyte = 1 << 30
	maxDayCount      = 3650
	maxGigabyteCount = 1 << 20
)

func newTenantCommand(variables environment) *cobra.Command {
	command := &cobra.Command{
		Use:   "tenant",
		Short: "List and manage tenants",
		// Without Args and RunE, cobra would answer a mistyped subcommand with status 0.
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	command.AddCommand(
		newListCommand(variables),
		newActivateCommand(variables),
		newExtendCommand(variables),
		newSetStorageLimitCommand(variables),
		newDeleteCommand(variables),
	)
	return command
}

// newTenantSubcommand returns a command whose one argument is a tenant id.
func newTenantSubcommand(variables environment, name, summary string, run func(*cobra.Command, *database.DB, uuid.UUID) error) *cobra.Command {
	return &cobra.Command{
		Use:   name + " <tenant-id>",
		Short: summary,
		Args:  cobra.ExactArgs(1),
		RunE: withDatabase(variables, func(command *cobra.Command, db *database.DB, arguments []string) error {
			tenantID, err := uuid.Parse(arguments[0])
			if err != nil {
				return fmt.Errorf("tenant-id %q is not a UUID; see sealsheet tenant list", arguments[0])
			}
			return run(command, db, tenantID)
		}),
	}
}

func newListCommand(variables environment) *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List all tenants",
		Args:  cobra.NoArgs,
		RunE: withDatabase(variables, func(command *cobra.Command, db *database.DB, _ []string) error {
			rows, err := db.ListTenantSummaries(command.Context())
			if err != nil {
				return err
			}
			table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
			fmt.Fprintln(table, "ID\tSTATUS\tTRIAL ENDS\tUSERS\tSTORAGE (GB)\tNAME")
			for _, row := range rows {
				// %q keeps control characters in a name from reaching the terminal.
				fmt.Fprintf(table, "%s\t%s\t%s\t%d\t%.1f of %d\t%q\n", row.ID, row.Status, row.TrialEndsAt.Format(time.DateOnly),
					row.UserCount, float64(row.UsedBytes)/bytesPerGigabyte, row.LimitBytes/bytesPerGigabyte, row.Name)
			}
			return table.Flush()
		}),
	}
}

func newActivateCommand(variables environment) *cobra.Command {
	return newTenantSubcommand(variables, "activate", "End the trial and keep the tenant writable",
		func(command *cobra.Command, db *database.DB, tenantID uuid.UUID) error {
			if err := tenant.Activate(command.Context(), db, tenantID); err != nil {
				return err
			}
			return printLine(command, "Tenant %s is active.", tenantID)
		})
}

func newExtendCommand(variables environment) *cobra.Command {
	var dayCount int32
	command := newTenantSubcommand(variables, "extend", "Extend a running or ended trial",
		func(command *cobra.Command, db *database.DB, tenantID uuid.UUID) error {
			if dayCount < 1 || dayCount > maxDayCount {
				return fmt.Errorf("--days is required, from 1 to %d", maxDayCount)
			}
			trialEndsAt, err := tenant.ExtendTrial(command.Context(), db, tenantID, dayCount)
			if err != nil {
				return err
			}
			return printLine(command, "The trial of tenant %s ends at %s.", tenantID, trialEndsAt.Format(time.RFC3339))
		})
	command.Flags().Int32Var(&dayCount, "days", 0, "days to add to the end of the trial, or to today if it has ended")
	return command
}

func newSetStorageLimitCommand(variables environment) *cobra.Command {
	var gigabyteCount int64
	command := newTenantSubcommand(variables, "set-storage-limit", "Set the tenant's blob storage limit",
		func(command *cobra.Command, db *database.DB, tenantID uuid.UUID) error {
			if !command.Flags().Changed("gigabytes") || gigabyteCount < 0 || gigabyteCount > maxGigabyteCount {
				return fmt.Errorf("--gigabytes is required, from 0 to %d", maxGigabyteCount)
			}
			if err := tenant.SetStorageLimit(command.Context(), db, tenantID, gigabyteCount*bytesPerGigabyte); err != nil {
				return err
			}
			return printLine(command, "The storage limit of tenant %s is %d GB.", tenantID, gigabyteCount)
		})
	command.Flags().Int64Var(&gigabyteCount, "gigabytes", 0, "the limit, in units of 2^30 bytes")
	return command
}

func newDeleteCommand(variables environment) *cobra.Command {
	var confirmedName string
	command := newTenantSubcommand(variables, "delete", "Delete a tenant with all its records and blobs, irreversibly",
		func(command *cobra.Command, db *database.DB, tenantID uuid.UUID) error {
			settings, err := config.Load[config.Storage](variables)
			if err != nil {
				return err
			}
			blobs, err := blob.NewService(db, settings.BlobDirectory)
			if err != nil {
				return err
			}
			defer blobs.Close()
			if err := tenant.Delete(command.Context(), db, blobs, tenantID, confirmedName); err != nil {
				return err
			}
			return printLine(command, "Tenant %s is deleted.", tenantID)
		})
	command.Flags().StringVar(&confirmedName, "confirm-name", "", "the tenant's name, as confirmation (required)")
	return command
}
