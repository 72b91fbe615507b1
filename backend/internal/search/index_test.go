package search_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/internal/model"
	"zameel/internal/search"
	"zameel/test/testserver"
)

func setStatus(t *testing.T, server *testserver.Server, professor model.Professor, status api.EntryStatus) {
	_, err := catalog.SetEntryStatus(server.DB, api.EntryTypeProfessor, professor.ID, status)
	require.NoError(t, err)
}

func TestAPendingProfessorIsFoundOnlyByTheSuggester(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	suggester := server.NewStudent(university)
	server.CreateProfessor(university, "Lina Haddad", suggestedBy(suggester))

	assert.Equal(t, []string{"Lina Haddad"}, searchNames(suggester, "lina"))
	assert.Empty(t, searchNames(server.NewStudent(university), "lina"))
	assert.Empty(t, searchNames(server.NewGuest(), "", "type=professor"))
}

func TestAnApprovedProfessorIsFoundAtOnce(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	professor := server.CreateProfessor(university, "Lina Haddad", suggestedBy(server.NewStudent(university)))

	setStatus(t, server, professor, api.EntryStatusApproved)

	assert.Equal(t, []string{"Lina Haddad"}, searchNames(server.NewGuest(), "lina"))
}

func TestARejectedProfessorIsNotFound(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	suggester := server.NewStudent(university)

	setStatus(t, server, server.CreateProfessor(university, "Lina Haddad", suggestedBy(suggester)), api.EntryStatusRejected)

	assert.Empty(t, searchNames(suggester, "lina"))
}

func TestAPendingProfessorStaysHiddenAfterTheSuggesterIsDeleted(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	suggester := server.NewStudent(university)
	professor := server.CreateProfessor(university, "Lina Haddad", suggestedBy(suggester))

	require.NoError(t, server.DB.Delete(&suggester.User).Error)
	require.NoError(t, search.IndexEntries(server.DB, api.EntryTypeProfessor, []string{professor.ID}))

	assert.Empty(t, searchNames(server.NewGuest(), "lina"))
}

func TestTheNameOfAMergedProfessorFindsTheRemainingOne(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	merged, remaining := server.CreateProfessor(university, "Joseph Khoury"), server.CreateProfessor(university, "Yousef Darwish")

	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		return catalog.MergeEntries(tx, api.EntryTypeProfessor, merged.ID, remaining.ID)
	}))

	assert.Equal(t, []string{remaining.ID}, searchIDs(server.NewGuest(), "joseph khoury"))
}

func TestProfessorsFollowTheirUniversityToAnotherCountry(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	server.CreateProfessor(university, "Lina Haddad")

	require.NoError(t, server.DB.Model(&university).Update("country_code", "JO").Error)
	require.NoError(t, search.IndexEntries(server.DB, api.EntryTypeUniversity, []string{university.ID}))

	assert.Equal(t, []string{"Lina Haddad"}, searchNames(server.NewGuest(), "lina", "country=JO"))
}

func TestTwoOpenTransactionsIndexTheSameNewWordWithoutWaiting(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	transactions := []*gorm.DB{server.DB.Begin(), server.DB.Begin()}

	for _, tx := range transactions {
		defer tx.Rollback()
		professor := model.Professor{ID: uuid.NewString(), UniversityID: university.ID, Name: "Lina Haddad", Status: api.EntryStatusApproved}
		require.NoError(t, tx.Exec("SET LOCAL lock_timeout = '5s'").Error)
		require.NoError(t, tx.Create(&professor).Error)
		require.NoError(t, search.IndexEntries(tx, api.EntryTypeProfessor, []string{professor.ID}))
	}
	for _, tx := range transactions {
		require.NoError(t, tx.Commit().Error)
	}

	assert.Equal(t, []string{"Lina Haddad", "Lina Haddad"}, searchNames(server.NewGuest(), "lina hadad"))
}
