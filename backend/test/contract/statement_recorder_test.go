package contract_test

import (
	"errors"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zameel/test/testserver"
)

type statement struct {
	sql       string
	arguments []any
}

// statementRecorder collects the SQL that the server runs through GORM.
type statementRecorder struct {
	mutex      sync.Mutex
	statements []statement
}

func recordStatements(t *testing.T, server *testserver.Server) *statementRecorder {
	recorder := &statementRecorder{}
	record := func(db *gorm.DB) {
		recorder.mutex.Lock()
		defer recorder.mutex.Unlock()
		if !db.DryRun {
			recorder.statements = append(recorder.statements, statement{db.Statement.SQL.String(), slices.Clone(db.Statement.Vars)})
		}
	}
	callbacks := server.DB.Callback()
	require.NoError(t, errors.Join(
		callbacks.Query().After("gorm:query").Register("record", record),
		callbacks.Row().After("gorm:row").Register("record", record),
		callbacks.Raw().After("gorm:raw").Register("record", record),
	))
	return recorder
}

func (recorder *statementRecorder) takeStatements() []statement {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	statements := recorder.statements
	recorder.statements = nil
	return statements
}
