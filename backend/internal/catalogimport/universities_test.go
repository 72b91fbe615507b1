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

type Summary = catalogimport.Summary

func importUniversities(t *testing.T, server *testserver.Server, content string) Summary {
	t.Helper()
	summary, err := catalogimport.Importer{DB: server.DB}.ImportUniversities([]byte(content))
	require.NoError(t, err)
	return summary
}

func listEntries[Entry any](t *testing.T, server *testserver.Server) []Entry {
	t.Helper()
	var entries []Entry
	require.NoError(t, server.DB.Order("created_at, id").Find(&entries).Error)
	return entries
}

func createPalmCoast(server *testserver.Server) model.University {
	return server.CreateUniversity(func(university *model.University) {
		university.NameAr, university.City = "جامعة ساحل النخيل", "Jeddah"
		university.Aliases, university.Domains = []string{"PCU"}, []string{"palmcoast.example"}
	})
}

func TestImportedUniversityIsApprovedAndNormalized(t *testing.T) {
	server := testserver.New(t)

	importUniversities(t, server, "Name;Country Code;aliases;lat;lng;domains;website\n"+
		"Cedar Hills University;lb;CHU|chu;33,9;٣٥٫٥;@Cedar.Example|https://www.cedar.example/;cedar.example")

	university := listEntries[model.University](t, server)[0]
	assert.Equal(t, model.University{
		ID: university.ID, CreatedAt: university.CreatedAt, Status: api.EntryStatusApproved,
		Name: "Cedar Hills University", CountryCode: "LB", Aliases: []string{"CHU"}, Lat: new(33.9), Lng: new(35.5),
		Domains: []string{"cedar.example"}, Website: "https://cedar.example",
	}, university)
}

func TestRowOfAStoredUniversityAddsNoDuplicate(t *testing.T) {
	for name, row := range map[string]string{
		"name":        "the palm-coast university,,SA,,",
		"Arabic name": "Sahel Al Nakheel University,جامعه ساحل النخيل,SA,,",
		"domain":      "Palm Coast Institute,,SA,,palmcoast.example",
		"word order":  "University of Palm Coast,,SA,Jiddah,palmcoast.example",
		"new domain":  "Palm Coast University,,SA,Jeddah,pcu.example",
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.New(t)
			createPalmCoast(server)

			summary := importUniversities(t, server, "name,name_ar,country_code,city,domains\n"+row)

			assert.Zero(t, summary.AddedCount)
		})
	}
}

func TestRowOfAnotherInstitutionIsAdded(t *testing.T) {
	for name, row := range map[string]string{
		"same acronym":                  "Pearl City University,PCU,SA,,",
		"same name in another country":  "Palm Coast University,,OM,,",
		"same name, other city, domain": "Palm Coast University,,SA,Dammam,other.example",
		"same domain in another city":   "Palm Coast Medical College,,SA,Dammam,palmcoast.example",
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.New(t)
			createPalmCoast(server)

			summary := importUniversities(t, server, "name,aliases,country_code,city,domains\n"+row)

			assert.Equal(t, Summary{AddedCount: 1}, summary)
		})
	}
}

func TestImportFillsEmptyFieldsAndKeepsTheOthers(t *testing.T) {
	server := testserver.New(t)
	createPalmCoast(server)

	importUniversities(t, server, "name,country_code,city,website\nPalm Coast University,SA,Jiddah,https://palmcoast.example")

	university := listEntries[model.University](t, server)[0]
	assert.Equal(t, "Jeddah", university.City)
	assert.Equal(t, "https://palmcoast.example", university.Website)
}

func TestRowWithASourceIDRenamesTheUniversityAndKeepsTheOldNameAsAnAlias(t *testing.T) {
	server := testserver.New(t)
	createPalmCoast(server)

	importUniversities(t, server, "source_id,name,country_code,domains\nror:1,Red Sea University,SA,palmcoast.example")

	university := listEntries[model.University](t, server)[0]
	assert.Equal(t, "Red Sea University", university.Name)
	assert.Contains(t, university.Aliases, "Palm Coast University")
}

func TestSecondUniversityImportChangesNothing(t *testing.T) {
	server := testserver.New(t)
	createPalmCoast(server)
	content := "name,country_code,city,domains\nPalm Coast Institute,SA,,palmcoast.example\n" +
		"Technical College,SA,Abha,\nTechnical College,SA,Tabuk,\nTechnical College,SA,,\nTechnical College,SA,Abha,"

	assert.Equal(t, Summary{AddedCount: 2, UpdatedCount: 1, UnchangedCount: 2}, importUniversities(t, server, content))
	assert.Equal(t, Summary{UnchangedCount: 5}, importUniversities(t, server, content))
}

func TestCorrectedUniversityNameSurvivesASecondImport(t *testing.T) {
	server := testserver.New(t)
	content := "source_id,name,country_code\nror:1,Cedar Hils University,LB"
	importUniversities(t, server, content)
	id := listEntries[model.University](t, server)[0].ID
	_, err := catalog.CorrectEntry(server.DB, api.EntryTypeUniversity, id, api.EntryChanges{Name: new("Cedar Hills University")})
	require.NoError(t, err)

	importUniversities(t, server, content)

	universities := listEntries[model.University](t, server)
	require.Len(t, universities, 1)
	assert.Equal(t, "Cedar Hills University", universities[0].Name)
}

func TestInvalidUniversityRowsAreReportedByLineAndNothingIsImported(t *testing.T) {
	server := testserver.New(t)

	_, err := catalogimport.Importer{DB: server.DB}.ImportUniversities([]byte("name,country_code,lat,lng,domains,website\n" +
		"Valid,SA,,,,\n,SA,,,,\nA,Saudi,,,,\nB,SA,91,0,,\nC,SA,24,,,\nD,SA,,,localhost,\nE,SA,,,,ftp://e.example"))

	require.EqualError(t, err, `invalid rows (6 of 7):
line 3: name is empty
line 4: country_code "Saudi" is not an ISO 3166 country code, such as SA
line 5: lat "91" is not a number from -90 to 90
line 6: lat and lng must both be set or both be empty
line 7: domains has "localhost", which is not a domain name
line 8: website "ftp://e.example" is not an http or https address`)
	assert.Empty(t, listEntries[model.University](t, server))
}

func TestUnknownColumnIsNamedInTheSummary(t *testing.T) {
	summary := importUniversities(t, testserver.New(t), "name,country_code,homepage\nCedar Hills University,LB,cedar.example")

	assert.Equal(t, []string{"homepage"}, summary.IgnoredColumns)
}
