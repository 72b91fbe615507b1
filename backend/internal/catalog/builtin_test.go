package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/catalog"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func TestBuiltInCatalogLoadedByTwoProcessesAtOnce(t *testing.T) {
	server := testserver.New(t)
	results := make(chan error)
	for range 2 {
		go func() { results <- catalog.LoadBuiltIn(t.Context(), server.DB) }()
	}
	require.NoError(t, <-results)
	require.NoError(t, <-results)
	var matches []model.University
	require.NoError(t, server.DB.Find(&matches, "name = 'King Saud University'").Error)

	t.Run("has each university once", func(t *testing.T) {
		assert.Len(t, matches, 1)
	})

	t.Run("finds a university by its acronym and its Arabic name", func(t *testing.T) {
		for _, query := range []string{"KSU", "جامعة الملك سعود"} {
			ids := searchIDs(server.NewGuest(), query)
			require.NotEmpty(t, ids, query)
			assert.Equal(t, matches[0].ID, ids[0], query)
		}
	})

	t.Run("has at least 150 universities with an Arabic name, a domain and coordinates", func(t *testing.T) {
		var universityCount int64
		require.NoError(t, server.DB.Model(&model.University{}).Where("name_ar <> '' AND domains <> '{}' AND lat IS NOT NULL").Count(&universityCount).Error)
		assert.GreaterOrEqual(t, universityCount, int64(150))
	})
}

func TestBuiltInCatalogIsNotLoadedOverExistingUniversities(t *testing.T) {
	server := testserver.New(t)
	server.CreateUniversity()

	require.NoError(t, catalog.LoadBuiltIn(t.Context(), server.DB))

	assert.Empty(t, searchIDs(server.NewGuest(), "King Saud"))
}
