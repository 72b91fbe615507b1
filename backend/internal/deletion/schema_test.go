package deletion_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zameel/test/testserver"
)

// dumpTables returns the rows, as JSON text, of each table in the schema that has any.
func dumpTables(t *testing.T, server *testserver.Server) map[string][]string {
	var tables []string
	require.NoError(t, server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = current_schema()").Scan(&tables).Error)
	rowsByTable := map[string][]string{}
	for _, table := range tables {
		var rows []string
		require.NoError(t, server.DB.Raw("SELECT to_jsonb(stored)::text FROM "+table+" stored ORDER BY 1").Scan(&rows).Error)
		if len(rows) > 0 {
			rowsByTable[table] = rows
		}
	}
	return rowsByTable
}

// listUserReferences returns each column with a foreign key to users, as table.column.
func listUserReferences(t *testing.T, server *testserver.Server) []string {
	var references []string
	require.NoError(t, server.DB.Raw(`
		SELECT conrelid::regclass || '.' || attname
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
		WHERE contype = 'f' AND confrelid = 'users'::regclass`).Scan(&references).Error)
	return references
}

// A table without a foreign key would keep its rows when an account is deleted.
func TestEveryColumnNamedForAUserHasAForeignKey(t *testing.T) {
	server := testserver.New(t)
	var columns []string

	require.NoError(t, server.DB.Raw(`
		SELECT table_name || '.' || column_name FROM information_schema.columns JOIN pg_tables ON tablename = table_name
		WHERE schemaname = current_schema() AND column_name ~ '(user|author|owner|seller|buyer|sender|_by)_id$'`).Scan(&columns).Error)

	require.NotEmpty(t, columns)
	require.Subset(t, listUserReferences(t, server), columns)
}
