package contract_test

import (
	"cmp"
	"encoding/json"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/pagetoken"
	"zameel/test/testserver"
)

// maxStatementCount is less than the 20 items of a full page.
const maxStatementCount = 12

// stagedSearches repeat a statement for each stage of matching, and skip the later stages once a page is full.
var stagedSearches = []string{"searchEntries", "listLikelyDuplicates"}

// listsWithoutStatements are served from data that the binary embeds.
var listsWithoutStatements = []string{"searchCities", "listCurrencies"}

// fullPageSizes holds the lists whose full page is shorter than pagetoken.PageSize.
var fullPageSizes = map[string]int{"listLikelyDuplicates": 5}

func listDatabaseLists(t *testing.T) []operation {
	return slices.DeleteFunc(listOperations(t), func(operation operation) bool {
		schema := operation.getResponseSchema(http.StatusOK)
		isList := operation.isRead() && schema != nil && schema.Properties["items"] != nil
		return !isList || slices.Contains(listsWithoutStatements, operation.OperationID)
	})
}

// pageCost is the size of one first page and the number of statements that read it.
type pageCost struct{ itemCount, statementCount int }

func TestFullPageOfEachListRunsAsManyStatementsAsAShortPage(t *testing.T) {
	lists := newListFixture(t)
	recorder := recordStatements(t, lists.Server)
	measurePages := func() map[string]pageCost {
		costs := map[string]pageCost{}
		for _, operation := range listDatabaseLists(t) {
			recorder.takeStatements()
			page := testserver.Decode[struct{ Items []any }](operation.send(lists.viewer, lists.buildRequest(operation)))
			costs[operation.OperationID] = pageCost{len(page.Items), len(recorder.takeStatements())}
		}
		return costs
	}

	lists.addItems(1)
	shortPages := measurePages()
	lists.addItems(pagetoken.PageSize)

	for operationID, full := range measurePages() {
		short, fullSize := shortPages[operationID], cmp.Or(fullPageSizes[operationID], pagetoken.PageSize)
		require.Positive(t, short.itemCount, "addItems adds nothing to %s", operationID)
		require.Less(t, short.itemCount, fullSize, operationID)
		require.GreaterOrEqual(t, full.itemCount, fullSize, operationID)
		if slices.Contains(stagedSearches, operationID) {
			assert.LessOrEqual(t, full.statementCount, short.statementCount, operationID)
		} else {
			assert.Equal(t, short.statementCount, full.statementCount, operationID)
		}
	}
}

var placeholderList = regexp.MustCompile(`\$\d+(,\$\d+)*`)

// listSortedSQL returns equal texts for statements that differ only in the length of an IN list.
func listSortedSQL(statements []statement) []string {
	texts := make([]string, len(statements))
	for index, recorded := range statements {
		texts[index] = placeholderList.ReplaceAllString(recorded.sql, "?")
	}
	slices.Sort(texts)
	return texts
}

// This covers the filters and the sorts: a statement per item shows as repeated SQL on any page of several items.
func TestNoListRepeatsAStatementWithAnyParameters(t *testing.T) {
	server := startDemoServer(t)
	callers := signInCallers(t, server)
	recorder := recordStatements(t, server)
	for _, operation := range listDatabaseLists(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			maxItemCount := 0
			recorder.takeStatements()

			sendGeneratedRequests(operation, callers, func(exchange exchange) {
				var page struct{ Items []any }
				require.NoError(t, json.Unmarshal(exchange.response.Body, &page))
				maxItemCount = max(maxItemCount, len(page.Items))
				statements := listSortedSQL(recorder.takeStatements())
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
