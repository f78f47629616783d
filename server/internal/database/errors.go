package database

import (
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsNoRows reports whether a query that expects one row found none.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// IsUniqueViolation reports whether a statement violated a unique constraint.
func IsUniqueViolation(err error) bool {
	return getSQLState(err) == pgerrcode.UniqueViolation
}

// IsForeignKeyViolation reports whether a statement violated a foreign key.
func IsForeignKeyViolation(err error) bool {
	return getSQLState(err) == pgerrcode.ForeignKeyViolation
}

// IsInvalidValue reports whether PostgreSQL cannot represent a parameter, such as text with a NUL byte.
func IsInvalidValue(err error) bool {
	return pgerrcode.IsDataException(getSQLState(err))
}

// IsDiskFull reports whether PostgreSQL has run out of disk space.
func IsDiskFull(err error) bool {
	return getSQLState(err) == pgerrcode.DiskFull
}

// IsUnavailable reports whether err comes from a lost connection, a server that is restarting or
// overloaded, or a rolled-back deadlock. The same request can succeed later.
func IsUnavailable(err error) bool {
	if state := getSQLState(err); state != "" {
		return pgerrcode.IsConnectionException(state) || pgerrcode.IsOperatorIntervention(state) ||
			pgerrcode.IsInsufficientResources(state) || pgerrcode.IsTransactionRollback(state)
	}
	var connectError *pgconn.ConnectError
	var networkError *net.OpError
	return errors.As(err, &connectError) || errors.As(err, &networkError) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) || pgconn.SafeToRetry(err)
}

func getSQLState(err error) string {
	var postgresError *pgconn.PgError
	if errors.As(err, &postgresError) {
		return postgresError.Code
	}
	return ""
}
