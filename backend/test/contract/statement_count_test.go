package contract_test

import (
	"encoding/json"
	"errors"
	"net/http"
	"regexp"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zameel/test/testserver"
)

// maxStatementCount is less than the 20 items of a full page.
const maxStatementCount = 12

// stagedSearches repeat a statement for each stage of matching, so only maxStatementCount applies to them.
var stagedSearches = []string{"searchEntries", "listLikelyDuplicates"}

// listsWithoutStatements are served from data that the binary embeds.
var listsWithoutStatements = []string{"searchCities", "listCurrencies"}

// statementRecorder collects the SQL that the server runs through GORM.
type statementRecorder struct {
	mutex      sync.Mutex
	statements []string
}

var placeholderList = regexp.MustCompile(`\$\d+(,\$\d+)*`)

func recordStatements(t *testing.T, server *testserver.Server) *statementRecorder {
	recorder := &statementRecorder{}
	record := func(db *gorm.DB) {
		recorder.mutex.Lock()
		defer recorder.mutex.Unlock()
		if !db.DryRun {
			recorder.statements = append(recorder.statements, placeholderList.ReplaceAllString(db.Statement.SQL.String(), "?"))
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

func (recorder *statementRecorder) takeStatements() []string {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	statements := recorder.statements
	recorder.statements = nil
	return statements
}

func (operation operation) isList() bool {
	schema := operation.getResponseSchema(http.StatusOK)
	return operation.isRead() && schema != nil && schema.Properties["items"] != nil
}

// A statement per item shows as repeated SQL on any page of several items.
func TestStatementCountOfEachListIsConstantInThePageSize(t *testing.T) {
	server := startDemoServer(t)
	callers := signInCallers(t, server)
	recorder := recordStatements(t, server)
	for _, operation := range listOperations(t) {
		if !operation.isList() || slices.Contains(listsWithoutStatements, operation.OperationID) {
			continue
		}
		t.Run(operation.OperationID, func(t *testing.T) {
			maxItemCount := 0
			recorder.takeStatements()

			sendGeneratedRequests(operation, callers, func(exchange exchange) {
				var page struct{ Items []any }
				require.NoError(t, json.Unmarshal(exchange.response.Body, &page))
				maxItemCount = max(maxItemCount, len(page.Items))
				statements := slices.Sorted(slices.Values(recorder.takeStatements()))
				require.LessOrEqual(t, len(statements), maxStatementCount, "%s", exchange.request)
				if !slices.Contains(stagedSearches, operation.OperationID) {
					require.Equal(t, slices.Compact(slices.Clone(statements)), statements, "%s", exchange.request)
				}
			})

			// Generated names have no duplicates.
			if operation.OperationID != "listLikelyDuplicates" {
				assert.Greater(t, maxItemCount, 1, "the demo data gives this list no page of several items")
			}
		})
	}
}
