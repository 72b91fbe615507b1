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
