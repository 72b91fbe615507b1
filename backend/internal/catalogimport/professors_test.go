package catalogimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/internal/catalogimport"
	"zameel/internal/model"
	"zameel/test/testserver"
)

const professorHeader = "university,name,name_ar,department\n"

func importProfessors(t *testing.T, server *testserver.Server, rows string) Summary {
	t.Helper()
	summary, err := catalogimport.Importer{DB: server.DB}.ImportProfessors([]byte(professorHeader + rows))
	require.NoError(t, err)
	return summary
}

func TestImportedProfessorIsFoundByAGuest(t *testing.T) {
	server := testserver.New(t)
	createPalmCoast(server)

	importProfessors(t, server, "palmcoast.example,Lina Haddad,لينا حداد,Law")

	results := testserver.Decode[api.SearchResults](server.NewGuest().Get("/search?q=haddad")).Items
	require.Len(t, results, 1)
	assert.Equal(t, []string{"Lina Haddad", "لينا حداد", "Law"}, []string{results[0].Name, results[0].NameAr, results[0].Department})
}

func TestUniversityColumnTakesADomainANameOrAnID(t *testing.T) {
	server := testserver.New(t)
	university := createPalmCoast(server)
	rows := ""
	for _, cell := range []string{"palmcoast.example", "www.PalmCoast.example", "palm coast university", "جامعة ساحل النخيل", university.ID} {
		rows += cell + ",Lina Haddad,,Law\n"
	}

	assert.Equal(t, Summary{AddedCount: 1, UnchangedCount: 4}, importProfessors(t, server, rows))
}

func TestUnknownOrAmbiguousUniversityFailsTheWholeImport(t *testing.T) {
	server := testserver.New(t)
	createPalmCoast(server)
	server.CreateUniversity()

	_, err := catalogimport.Importer{DB: server.DB}.ImportProfessors([]byte(professorHeader +
		"palmcoast.example,Lina Haddad,,Law\nnowhere.example,Ali Hassan,,Law\nPalm Coast University,Omar Nassar,,Law"))

	require.ErrorContains(t, err, `line 3: university "nowhere.example" is not the domain or name of an approved university`)
	require.ErrorContains(t, err, `line 4: university "Palm Coast University" matches 2 universities`)
	assert.Empty(t, listEntries[model.Professor](t, server))
}

func TestNamesakesInTwoDepartmentsAreImportedOnceEach(t *testing.T) {
	server := testserver.New(t)
	createPalmCoast(server)
	rows := "palmcoast.example,Ali Hassan,,Law\npalmcoast.example,Ali Hassan,,Physics"

	assert.Equal(t, Summary{AddedCount: 2}, importProfessors(t, server, rows))
	assert.Equal(t, Summary{UnchangedCount: 2}, importProfessors(t, server, rows))
}

func TestDepartmentKeepsItsFirstSpelling(t *testing.T) {
	server := testserver.New(t)
	createPalmCoast(server)

	importProfessors(t, server, "palmcoast.example,Ali Hassan,,Physics\npalmcoast.example,Lina Haddad,,PHYSICS")

	professors := listEntries[model.Professor](t, server)
	assert.Equal(t, []string{"Physics", "Physics"}, []string{professors[0].Department, professors[1].Department})
}

func TestImportApprovesAndCompletesAPendingProfessor(t *testing.T) {
	server := testserver.New(t)
	server.CreateProfessor(createPalmCoast(server), "Ali Hassan", func(professor *model.Professor) {
		professor.Department, professor.Status = "", api.EntryStatusPending
	})

	assert.Equal(t, Summary{UpdatedCount: 1}, importProfessors(t, server, "palmcoast.example,ali hassan,,Law"))

	professor := listEntries[model.Professor](t, server)[0]
	assert.Equal(t, api.EntryStatusApproved, professor.Status)
	assert.Equal(t, "Law", professor.Department)
}

func TestSecondImportDoesNotRestoreARejectedProfessor(t *testing.T) {
	server := testserver.New(t)
	createPalmCoast(server)
	importProfessors(t, server, "palmcoast.example,Ali Hassan,,Law")
	_, err := catalog.SetEntryStatus(server.DB, api.EntryTypeProfessor, listEntries[model.Professor](t, server)[0].ID, api.EntryStatusRejected)
	require.NoError(t, err)

	assert.Equal(t, Summary{UnchangedCount: 1}, importProfessors(t, server, "palmcoast.example,Ali Hassan,,Law"))
}

func TestImportDoesNotRestoreAMergedProfessor(t *testing.T) {
	server := testserver.New(t)
	university := createPalmCoast(server)
	source, target := server.CreateProfessor(university, "Yusuf Darwish"), server.CreateProfessor(university, "Yousef Darwish")
	require.NoError(t, catalog.MergeEntries(server.DB, api.EntryTypeProfessor, source.ID, target.ID))

	assert.Equal(t, Summary{UnchangedCount: 1}, importProfessors(t, server, "palmcoast.example,Yusuf Darwish,,"+source.Department))
}
