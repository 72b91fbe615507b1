package deletion_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/deletion"
	"zameel/test/testserver"
)

func TestChatIsDeletedWithItsSecondMember(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	seller, buyer := server.NewStudent(university), server.NewStudent(university)
	buyer.SendMessage(buyer.StartChat(seller.CreateListing()).ID, "Is it still for sale?")

	for _, member := range []testserver.Client{seller, buyer} {
		member.Post("/deletion-requests", nil).RequireSuccess()
		require.NoError(t, deletion.New(server.Dependencies).ProcessRequest(t.Context(), member.User.Email))
	}

	assert.Empty(t, dumpTables(t, server)["messages"])
}
