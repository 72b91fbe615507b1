package contract_test

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"zameel/test/testserver"
)

// maxRowCount is a tenth of the rows of each list, which a filter or a sort without an index would read.
const maxRowCount = 300

//go:embed testdata/long_lists.sql
var longListsScript string

// planNode is one node of EXPLAIN (ANALYZE, FORMAT JSON). Its row counts are means over its loops.
type planNode struct {
	RowCount        float64 `json:"Actual Rows"`
	RemovedRowCount float64 `json:"Rows Removed by Filter"`
	LoopCount       float64 `json:"Actual Loops"`
	Plans           []planNode
}

// findMaxRowCount returns the largest number of rows that the node or one below it read.
func (node planNode) findMaxRowCount() int {
	rowCount := int((node.RowCount + node.RemovedRowCount) * node.LoopCount)
	for _, child := range node.Plans {
		rowCount = max(rowCount, child.findMaxRowCount())
	}
	return rowCount
}

// explainStatement applies the settings under which PostgreSQL treats a small table as it does a large one.
func explainStatement(t *testing.T, server *testserver.Server, recorded statement) planNode {
	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("SET LOCAL enable_seqscan = off; SET LOCAL random_page_cost = 1.1").Error)
	var output []byte
	row := tx.Statement.ConnPool.QueryRowContext(t.Context(), "EXPLAIN (ANALYZE, FORMAT JSON) "+recorded.sql, recorded.arguments...)
	require.NoError(t, row.Scan(&output))
	var results []struct{ Plan planNode }
	require.NoError(t, json.Unmarshal(output, &results))
	return results[0].Plan
}

// listFilteredPaths returns each list with each of its filters and sorts. The names in braces stand for IDs.
func listFilteredPaths() []string {
	paths := []string{
		"/posts", "/posts?universityId={smallUniversity}", "/me/posts", "/posts/{post}/comments",
		"/listings", "/listings?universityId={smallUniversity}", "/listings?q=calculus", "/listings?courseId={course}",
		"/listings?condition=fair", "/listings?currency=KWD", "/listings?currency=SAR&minPrice=2&maxPrice=4", "/me/listings",
		"/chats", "/chats?listingId={listing}", "/chats/{chat}/messages", "/chats/{chat}/messages?after=",
		"/notifications", "/assistant/turns", "/me/reviews",
		"/moderation/queue", "/moderation/queue?section=reports", "/moderation/queue?section=entries",
		"/moderation/queue?section=corrections", "/moderation/decisions", "/moderation/decisions?onlySuspensions=true",
	}
	for _, sort := range []string{"newest", "helpful", "highest", "lowest"} {
		for _, filter := range []string{"", "&isVerified=true", "&courseId={course}", "&isVerified=true&courseId={course}"} {
			paths = append(paths, "/reviews?targetType=professor&targetId={professor}&sort="+sort+filter)
		}
	}
	for _, sort := range []string{"top", "most_reviewed", "easiest", "name"} {
		for _, list := range []string{"professors?", "professors?department=Law&", "courses?", "courses?department=LAW&"} {
			paths = append(paths, "/universities/{university}/"+list+"sort="+sort)
		}
	}
	return paths
}

func TestEachFilterAndSortOfAListHasAnIndex(t *testing.T) {
	lists := newListFixture(t)
	ids := JSON{
		"viewer": lists.viewer.User.ID, "blocker": lists.buyer.User.ID, "post": lists.post.ID, "chat": lists.chat.ID, "listing": *lists.chat.ListingID,
		"university": lists.University.ID, "smallUniversity": lists.CreateUniversity().ID, "professor": lists.Professor.ID, "course": lists.Course.ID,
	}
	for _, insertion := range strings.Split(longListsScript, "\n\n")[1:] {
		require.NoError(t, lists.DB.Exec("?", clause.NamedExpr{SQL: insertion, Vars: []any{ids}}).Error, insertion)
	}
	recorder := recordStatements(t, lists.Server)
	checkPlans := func(client testserver.Client, path string) {
		url := path
		for name, id := range ids {
			url = strings.ReplaceAll(url, "{"+name+"}", fmt.Sprint(id))
		}
		recorder.takeStatements()
		require.NotEmpty(t, testserver.Decode[struct{ Items []any }](client.Get(url)).Items, path)
		for _, recorded := range recorder.takeStatements() {
			assert.LessOrEqual(t, explainStatement(t, lists.Server, recorded).findMaxRowCount(), maxRowCount, "%s: %s", path, recorded.sql)
		}
	}

	for _, path := range listFilteredPaths() {
		checkPlans(lists.viewer, path)
	}
	checkPlans(lists.buyer, "/blocks")
}
