// Package dbtest gives each test its own migrated PostgreSQL database, cloned from a template.
//
// It connects to DATABASE_URL, or to localhost as the operating-system user if that is unset.
// A test fails when PostgreSQL is unreachable; it is never skipped.
package dbtest

import (
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/database"
)

const (
	defaultDatabaseURL = "postgres://localhost/postgres"
	poolSize           = 4

	// slotCount bounds the test databases in use across all test processes, so that their
	// connections stay below PostgreSQL's default max_connections on any number of cores.
	slotCount        = 6
	slotPollInterval = 100 * time.Millisecond
	slotTimeout      = 5 * time.Minute
)

// New returns a pool on a new database that is dropped when the test ends.
func New(t testing.TB) *database.DB {
	t.Helper()
	return Open(t, NewURL(t))
}

// Open returns a pool on databaseURL that is closed when the test ends.
func Open(t testing.TB, databaseURL string) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

// NewURL returns the URL of a new migrated database that is dropped when the test ends.
func NewURL(t testing.TB) string {
	t.Helper()
	return cloneTemplate(t, acquireSlot(t))
}

// NewEmptyURL is like NewURL, but applies no migration.
func NewEmptyURL(t testing.TB) string {
	t.Helper()
	return createDatabase(t, acquireSlot(t), "template0")
}

func createDatabase(t testing.TB, connection *pgx.Conn, templateName string) string {
	t.Helper()
	name := "sealsheet_test_" + strings.ToLower(rand.Text())
	executeStatement(t, connection, "CREATE DATABASE "+name+" TEMPLATE "+templateName)
	t.Cleanup(func() {
		_, err := connection.Exec(context.Background(), "DROP DATABASE "+name+" WITH (FORCE)")
		require.NoError(t, err)
	})
	return buildDatabaseURL(t, name)
}

// acquireSlot returns a connection that holds one of slotCount advisory locks until the test ends.
func acquireSlot(t testing.TB) *pgx.Conn {
	t.Helper()
	deadline := time.Now().Add(slotTimeout)
	for {
		connection, err := pgx.Connect(t.Context(), getServerURL())
		require.NoError(t, err, "the tests need PostgreSQL: start it on localhost or set DATABASE_URL")
		if tryLockSlot(t, connection) {
			t.Cleanup(func() { _ = connection.Close(context.Background()) })
			return connection
		}
		require.NoError(t, connection.Close(t.Context()))
		require.True(t, time.Now().Before(deadline), "no test database slot was free within %s", slotTimeout)
		time.Sleep(slotPollInterval)
	}
}

func tryLockSlot(t testing.TB, connection *pgx.Conn) bool {
	t.Helper()
	for slotIndex := range slotCount {
		var isLocked bool
		row := connection.QueryRow(t.Context(), "SELECT pg_try_advisory_lock(hashtext('sealsheet_test_slot'), $1)", slotIndex)
		require.NoError(t, row.Scan(&isLocked))
		if isLocked {
			return true
		}
	}
	return false
}

func getServerURL() string {
	if serverURL := os.Getenv("DATABASE_URL"); serverURL != "" {
		return serverURL
	}
	return defaultDatabaseURL
}

func buildDatabaseURL(t testing.TB, name string) string {
	t.Helper()
	parsed, err := url.Parse(getServerURL())
	require.NoError(t, err, "DATABASE_URL must be in URL form")
	parsed.Path = "/" + name
	query := parsed.Query()
	query.Set("pool_max_conns", strconv.Itoa(poolSize))
	parsed.RawQuery = query.Encode()
	return parsed.String()
}
