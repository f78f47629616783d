package database

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
)

// Migrations holds the schema's SQL files.
//
//go:embed migrations/*.sql
var Migrations embed.FS

// Migrate applies the pending migrations of the schema and then those of River. Replicas may call
// it concurrently: one advisory lock covers both, because River's migrator takes none.
func (db *DB) Migrate(ctx context.Context) error {
	lockConnection, err := pgx.ConnectConfig(ctx, db.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the migration lock: %w", err)
	}
	// Closing the connection releases the lock.
	defer lockConnection.Close(context.WithoutCancel(ctx))
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock(hashtext('sealsheet_migration'))"); err != nil {
		return fmt.Errorf("acquire the migration lock: %w", err)
	}

	if err := db.migrateSchema(); err != nil {
		return fmt.Errorf("migrate the schema: %w", err)
	}
	if err := db.migrateJobQueue(ctx); err != nil {
		return fmt.Errorf("migrate the job queue: %w", err)
	}
	return nil
}

func (db *DB) migrateSchema() error {
	source, err := iofs.New(Migrations, "migrations")
	if err != nil {
		return err
	}
	sqlDB := stdlib.OpenDB(*db.Pool.Config().ConnConfig)
	defer sqlDB.Close()
	driver, err := migratepgx.WithInstance(sqlDB, &migratepgx.Config{})
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	upErr := migrator.Up()
	switch {
	case errors.Is(upErr, migrate.ErrNoChange):
		upErr = nil
	case errors.Is(upErr, fs.ErrNotExist):
		upErr = fmt.Errorf("the database was migrated by a newer release than this binary: %w", upErr)
	}
	sourceErr, driverErr := migrator.Close()
	return errors.Join(upErr, sourceErr, driverErr)
}

func (db *DB) migrateJobQueue(ctx context.Context) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(db.Pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
