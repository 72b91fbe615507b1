package contract_test

import (
	"cmp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"zameel/dev/demo"
	"zameel/internal/model"
	"zameel/test/testserver"
)

// idQueries select rows that a request by the user @viewer is likely to succeed on, by resource name.
var idQueries = map[string]string{
	"university": "SELECT id FROM universities ORDER BY status, name",
	"professor":  "SELECT id FROM professors JOIN entry_stats ON target_id = id ORDER BY review_count DESC, name",
	"course":     "SELECT id FROM courses JOIN entry_stats ON target_id = id ORDER BY review_count DESC, code",
	"correction": "SELECT id FROM corrections ORDER BY created_at",
	"review":     "SELECT id FROM reviews ORDER BY author_id = @viewer DESC, created_at",
	"post":       "SELECT id FROM posts ORDER BY author_id = @viewer DESC, poll_closes_at DESC NULLS LAST, created_at",
	"comment":    "SELECT id FROM comments ORDER BY author_id = @viewer DESC, created_at",
	"listing":    "SELECT id FROM listings ORDER BY created_at DESC",
	"chat":       "SELECT id FROM chats ORDER BY @viewer IN (buyer_id, seller_id) DESC, last_message_at",

	"message":  "SELECT id FROM messages ORDER BY sender_id = @viewer DESC, sent_at",
	"upload":   "SELECT id FROM uploads",
	"user":     "SELECT id FROM users ORDER BY email DESC",
	"decision": "SELECT id FROM decisions ORDER BY sequence DESC",
}

// resourceAliases maps the names that do not reduce to a key of idQueries.
var resourceAliases = map[string]string{
	"universities": "university", "blocks": "user", "saved-entries": "professor", "ids": "professor", "mergeIntoId": "professor", "after": "message",
}

const idsPerResource = 6

func getResourceName(name string) string {
	return cmp.Or(resourceAliases[name], strings.TrimSuffix(strings.TrimSuffix(name, "Id"), "s"))
}

// caller is a client with the IDs that its requests use.
type caller struct {
	testserver.Client
	idsByResource map[string][]string
}

var withoutRateLimits = testserver.WithEnvironment(map[string]string{"RATE_LIMIT_MULTIPLIER": "1000"})

// startDemoServer returns a server with the demo data and no effective rate limits.
func startDemoServer(t *testing.T) *testserver.Server {
	server := testserver.New(t, withoutRateLimits)
	require.NoError(t, demo.Load(t.Context(), server.Dependencies))
	return server
}

// signInCaller signs in to the demo account whose address starts with name.
func signInCaller(t *testing.T, server *testserver.Server, name string) caller {
	signIn := server.SignIn(name + "@palmcoast.example")
	client := server.NewGuest().WithToken(signIn.Token)
	client.User = model.User{ID: signIn.User.ID}
	idsByResource := map[string][]string{}
	for resource, query := range idQueries {
		var ids []string
		arguments := map[string]any{"viewer": signIn.User.ID, "limit": idsPerResource}
		require.NoError(t, server.DB.Raw(query+" LIMIT @limit", arguments).Scan(&ids).Error)
		require.NotEmpty(t, ids, "the demo data has no %s", resource)
		idsByResource[resource] = ids
	}
	return caller{client, idsByResource}
}
