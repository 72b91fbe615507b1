package search_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/search"
	"zameel/test/testserver"
)

// searchNames returns the names on the first page. Each filter has the form "name=value".
func searchNames(client testserver.Client, text string, filters ...string) []string {
	names := []string{}
	for _, item := range searchPage(client, text, filters...).Items {
		names = append(names, item.Name)
	}
	return names
}

func searchIDs(client testserver.Client, text string, filters ...string) []string {
	ids := []string{}
	for _, item := range searchPage(client, text, filters...).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func searchPage(client testserver.Client, text string, filters ...string) api.SearchResults {
	path := "/search?q=" + url.QueryEscape(text)
	for _, filter := range filters {
		path += "&" + filter
	}
	return testserver.Decode[api.SearchResults](client.Get(path))
}

func withTitle(title string) func(*model.Course) {
	return func(course *model.Course) { course.Title = title }
}

func inJordan(university *model.University) {
	university.CountryCode = "JO"
}

func suggestedBy(client testserver.Client) func(*model.Professor) {
	return func(professor *model.Professor) {
		professor.Status, professor.SuggestedByID = api.EntryStatusPending, &client.User.ID
	}
}

// createNamesakes stores count professors with one name.
func createNamesakes(t *testing.T, server *testserver.Server, university model.University, name string, count int) []string {
	var ids []string
	require.NoError(t, server.DB.Raw(`
		INSERT INTO professors (id, university_id, name, status)
		SELECT gen_random_uuid(), ?, ?, 'approved' FROM generate_series(1, ?) RETURNING id`, university.ID, name, count).Scan(&ids).Error)
	require.NoError(t, search.IndexEntries(server.DB, api.EntryTypeProfessor, ids))
	return ids
}

func addReview(server *testserver.Server, university model.University, professor model.Professor) {
	course := server.CreateCourse(university, "C "+professor.ID[:4], withTitle("Seminar"))
	server.NewStudent(university).ReviewProfessor(professor, course, 4)
}
