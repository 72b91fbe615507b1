package review_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

type JSON = testserver.JSON

func buildListPath(campus testserver.Campus) string {
	return "/reviews?targetType=professor&targetId=" + campus.Professor.ID
}

// listAll follows nextPage to the end.
func listAll(client testserver.Client, path string) []api.Review {
	page := testserver.Decode[api.ReviewPage](client.Get(path))
	reviews := page.Items
	for page.NextPage != nil {
		page = testserver.Decode[api.ReviewPage](client.Get(path + "&page=" + *page.NextPage))
		reviews = append(reviews, page.Items...)
	}
	return reviews
}

func listIDs(reviews ...api.Review) []string {
	ids := []string{}
	for _, review := range reviews {
		ids = append(ids, review.ID)
	}
	return ids
}

func hideReview(t *testing.T, campus testserver.Campus, review api.Review) {
	t.Helper()
	require.NoError(t, campus.DB.Exec("UPDATE reviews SET status = 'hidden' WHERE id = ?", review.ID).Error)
}

func createPendingProfessor(campus testserver.Campus, suggester testserver.Client) model.Professor {
	return campus.CreateProfessor(campus.University, "Omar Nassar", func(professor *model.Professor) {
		professor.Status, professor.SuggestedByID = api.EntryStatusPending, &suggester.User.ID
	})
}
