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

const (
	templatePrefix = "sealsheet_template_"
	// The template gets its name last, so an interrupted run leaves no half-migrated one.
	pendingTemplateName = templatePrefix + "pending"
)

// cloneTemplate holds one lock throughout, so a run with other migrations cannot drop the template
// before it is copied.
func cloneTemplate(t testing.TB, connection *pgx.Conn) string {
	t.Helper()
	executeStatement(t, connection, "SELECT pg_advisory_lock(hashtext('sealsheet_test_template'))")
	defer executeStatement(t, connection, "SELECT pg_advisory_unlock(hashtext('sealsheet_test_template'))")
	return createDatabase(t, connection, ensureTemplate(t, connection))
}

// ensureTemplate returns the name of a database with the current schema, and creates it if needed.
// The name holds a hash of the migrations, so a changed schema never reuses an old template.
func ensureTemplate(t testing.TB, connection *pgx.Conn) string {
	t.Helper()
	name := templatePrefix + hashMigrations(t)
	var exists bool
	row := connection.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name)
	require.NoError(t, row.Scan(&exists))
	if exists {
		return name
	}

	dropTemplates(t, connection)
	executeStatement(t, connection, "CREATE DATABASE "+pendingTemplateName+" TEMPLATE template0")
	db, err := database.Open(t.Context(), buildDatabaseURL(t, pendingTemplateName))
	require.NoError(t, err)
	err = db.Migrate(t.Context())
	db.Close()
	require.NoError(t, err)
	executeStatement(t, connection, "ALTER DATABASE "+pendingTemplateName+" RENAME TO "+name)
	return name
}

// dropTemplates drops the current role's templates, which earlier migrations and interrupted runs left.
func dropTemplates(t testing.TB, connection *pgx.Conn) {
	t.Helper()
	rows, err := connection.Query(t.Context(),
		"SELECT datname::text FROM pg_database WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user", templatePrefix)
	require.NoError(t, err)
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	for _, name := range names {
		executeStatement(t, connection, "DROP DATABASE "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
	}
}

func executeStatement(t testing.TB, connection *pgx.Conn, statement string) {
	t.Helper()
	_, err := connection.Exec(t.Context(), statement)
	require.NoError(t, err)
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
