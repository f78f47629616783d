package apitest

import (
	"io/fs"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// FindTablesContaining returns the tables in which any row's text contains text.
func (s *Server) FindTablesContaining(t testing.TB, text string) []string {
	t.Helper()
	rows, err := s.DB.Pool.Query(t.Context(), "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'")
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	var matchingTables []string
	for _, table := range tables {
		query := "SELECT EXISTS (SELECT FROM " + pgx.Identifier{table}.Sanitize() + " AS entry WHERE strpos(entry::text, $1) > 0)"
		var isMatch bool
		require.NoError(t, s.DB.Pool.QueryRow(t.Context(), query, text).Scan(&isMatch))
		if isMatch {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

// ListBlobFiles returns the paths of all files in the blob directory, temporary ones included.
func (s *Server) ListBlobFiles(t testing.TB) []string {
	t.Helper()
	var paths []string
	require.NoError(t, filepath.WalkDir(s.Config.BlobDirectory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}
