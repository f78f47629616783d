// Package database provides the PostgreSQL pool, transactions, migrations and generated queries.
package database

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate -f ../../sqlc.yaml

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgconn/ctxwatch"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"sealsheet/server/internal/database/dbgen"
)

const (
	defaultMaxConnections = 16
	defaultConnectTimeout = 5 * time.Second
	cancellationDelay     = time.Second
)

// DB runs each embedded query on the pool, in a transaction of its own.
type DB struct {
	*dbgen.Queries
	Pool *pgxpool.Pool
}

// Tx runs the embedded queries in one transaction.
type Tx struct {
	*dbgen.Queries
	Pgx         pgx.Tx
	afterCommit []func()
}

// Open connects to databaseURL and verifies the connection.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error can quote the URL, which holds the password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultMaxConnections
	}
	if poolConfig.ConnConfig.ConnectTimeout == 0 {
		poolConfig.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	poolConfig.ConnConfig.BuildContextWatcherHandler = delayCancellation
	poolConfig.AfterConnect = registerTypes

	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create the pool for DATABASE_URL: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return &DB{Queries: dbgen.New(pool), Pool: pool}, nil
}

// delayCancellation lets a short query finish when its client disconnects. Interrupting it would
// close the connection, and a new one costs a process and all its prepared statements.
func delayCancellation(connection *pgconn.PgConn) ctxwatch.Handler {
	return &pgconn.DeadlineContextWatcherHandler{Conn: connection.Conn(), DeadlineDelay: cancellationDelay}
}

// registerTypes transfers UUIDs without a conversion to text, and scans timestamps in UTC.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	pgxuuid.Register(connection.TypeMap())
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Close waits for running queries and closes every connection.
func (db *DB) Close() {
	db.Pool.Close()
}

// InTransaction commits if run returns nil and rolls back otherwise.
func (db *DB) InTransaction(ctx context.Context, run func(tx *Tx) error) error {
	return db.runTransaction(ctx, pgx.TxOptions{}, run)
}

// InSnapshot runs read-only queries that all see the same committed state.
func (db *DB) InSnapshot(ctx context.Context, run func(tx *Tx) error) error {
	return db.runTransaction(ctx, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, run)
}

func (db *DB) runTransaction(ctx context.Context, options pgx.TxOptions, run func(tx *Tx) error) error {
	var tx *Tx
	err := pgx.BeginTxFunc(ctx, db.Pool, options, func(pgxTx pgx.Tx) error {
		tx = &Tx{Queries: db.WithTx(pgxTx), Pgx: pgxTx}
		return run(tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}

// AfterCommit registers a callback that runs only if the transaction commits.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}
