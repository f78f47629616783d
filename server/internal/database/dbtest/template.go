package dbtest

import (
	"crypto/sha256"
	"fmt"
	"io/fs"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/database"
)

// ensureTemplate returns the name of a database with the current schema, and creates it if needed.
// The name holds a hash of the migrations, so a changed schema never reuses an old template.
func ensureTemplate(t testing.TB, connection *pgx.Conn) string {
	t.Helper()
	name := "sealsheet_template_" + hashMigrations(t)
	execute := func(statement string) {
		_, err := connection.Exec(t.Context(), statement)
		require.NoError(t, err)
	}
	execute("SELECT pg_advisory_lock(hashtext('sealsheet_test_template'))")
	defer execute("SELECT pg_advisory_unlock(hashtext('sealsheet_test_template'))")

	var exists bool
	row := connection.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name)
	require.NoError(t, row.Scan(&exists))
	if exists {
		return name
	}

	// The template gets its name last, so an interrupted run leaves no half-migrated one.
	const pendingName = "sealsheet_template_pending"
	execute("DROP DATABASE IF EXISTS " + pendingName + " WITH (FORCE)")
	execute("CREATE DATABASE " + pendingName + " TEMPLATE template0")
	db, err := database.Open(t.Context(), buildDatabaseURL(t, pendingName))
	require.NoError(t, err)
	err = db.Migrate(t.Context())
	db.Close()
	require.NoError(t, err)
	execute("ALTER DATABASE " + pendingName + " RENAME TO " + name)
	return name
}

func hashMigrations(t testing.TB) string {
	t.Helper()
	hash := sha256.New()
	paths, err := fs.Glob(database.Migrations, "migrations/*.sql")
	require.NoError(t, err)
	for _, path := range paths {
		content, err := database.Migrations.ReadFile(path)
		require.NoError(t, err)
		hash.Write(content)
	}
	jobMigrator, err := rivermigrate.New(riverpgxv5.New(nil), nil)
	require.NoError(t, err)
	return fmt.Sprintf("%x_%d", hash.Sum(nil)[:8], len(jobMigrator.AllVersions()))
}
