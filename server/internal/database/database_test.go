package database_test

import (
	"context"
	"errors"
	"io/fs"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbtest"
)

func TestReplicasMigrateConcurrently(t *testing.T) {
	t.Parallel()
	databaseURL := dbtest.NewEmptyURL(t)
	var group errgroup.Group
	for range 3 {
		db := dbtest.Open(t, databaseURL)
		group.Go(func() error { return db.Migrate(t.Context()) })
	}

	require.NoError(t, group.Wait())

	_, err := dbtest.Open(t, databaseURL).Pool.Exec(t.Context(), "SELECT FROM tenants, river_job")
	assert.NoError(t, err)
}

func TestNewerSchemaIsRefused(t *testing.T) {
	t.Parallel()
	db := dbtest.New(t)
	_, err := db.Pool.Exec(t.Context(), "UPDATE schema_migrations SET version = version + 1")
	require.NoError(t, err)

	assert.ErrorContains(t, db.Migrate(t.Context()), "newer release")
}

func TestDownMigrationsRemoveTheSchema(t *testing.T) {
	t.Parallel()
	db := dbtest.New(t)
	paths, err := fs.Glob(database.Migrations, "migrations/*.down.sql")
	require.NoError(t, err)

	for _, path := range slices.Backward(paths) {
		statements, err := database.Migrations.ReadFile(path)
		require.NoError(t, err)
		_, err = db.Pool.Exec(t.Context(), string(statements))
		require.NoError(t, err, path)
	}

	var actual []string
	query := "SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'river%'"
	require.NoError(t, db.Pool.QueryRow(t.Context(), query).Scan(&actual))
	assert.Equal(t, []string{"schema_migrations"}, actual)
}

func TestAfterCommitCallbackSkipsRollback(t *testing.T) {
	t.Parallel()
	db := dbtest.New(t)
	callCount := 0

	for _, expected := range []error{errors.New("roll back"), nil} {
		actual := db.InTransaction(t.Context(), func(tx *database.Tx) error {
			tx.AfterCommit(func() { callCount++ })
			return expected
		})
		assert.Equal(t, expected, actual)
	}

	assert.Equal(t, 1, callCount)
}

func TestCancellingAShortQueryKeepsItsConnection(t *testing.T) {
	t.Parallel()
	connection, err := dbtest.New(t).Pool.Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, _ = connection.Exec(ctx, "SELECT pg_sleep(0.1)")

	assert.False(t, connection.Conn().IsClosed())
}

func TestInvalidURLIsNotQuoted(t *testing.T) {
	t.Parallel()
	_, err := database.Open(t.Context(), "postgres://user:secret@localhost:port/name")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "secret")
}
