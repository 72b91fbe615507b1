package catalog_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/catalog"
	"zameel/test/testserver"
)

type JSON = testserver.JSON

const (
	riyadhID = "108410"
	dohaID   = "290030"
)

func suggestProfessor(student testserver.Client, name string) testserver.Response {
	return student.Post("/suggestions", JSON{"type": "professor", "name": name, "universityId": student.User.UniversityID})
}

func suggestCourse(student testserver.Client, code string) api.SuggestedEntry {
	body := JSON{"type": "course", "name": "Mechanics", "code": code, "universityId": student.User.UniversityID}
	return testserver.Decode[api.SuggestedEntry](student.Post("/suggestions", body))
}

func suggestUniversity(student testserver.Client) api.SuggestedEntry {
	body := JSON{"type": "university", "name": "Desert Rose University", "cityId": riyadhID}
	return testserver.Decode[api.SuggestedEntry](student.Post("/suggestions", body))
}

func searchIDs(client testserver.Client, query string) []string {
	var ids []string
	for _, item := range testserver.Decode[api.SearchResults](client.Get("/search?q=" + url.QueryEscape(query))).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func setStatus(db *gorm.DB, entryType api.EntryType, id string, status api.EntryStatus) error {
	return db.Transaction(func(tx *gorm.DB) error {
		_, err := catalog.SetEntryStatus(tx, entryType, id, status)
		return err
	})
}

func mergeEntries(db *gorm.DB, entryType api.EntryType, sourceID, targetID string) error {
	return db.Transaction(func(tx *gorm.DB) error { return catalog.MergeEntries(tx, entryType, sourceID, targetID) })
}

func requireErrorCode(t *testing.T, err error, expectedCode string) {
	t.Helper()
	var appError *apperror.Error
	require.ErrorAs(t, err, &appError)
	require.Equal(t, expectedCode, appError.Code)
}
