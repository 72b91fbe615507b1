package search

import (
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/textnorm"
)

const indexBatchSize = 10_000

// sourceQueries select a source from each catalog table, under the alias entry.
var sourceQueries = map[api.EntryType]string{
	api.EntryTypeUniversity: `entry.id AS university_id, country_code, name, name_ar, city FROM universities entry`,
	api.EntryTypeProfessor:  `university_id, ` + countryColumn + `, name, name_ar FROM professors entry`,
	api.EntryTypeCourse:     `university_id, ` + countryColumn + `, title AS name, code FROM courses entry`,
}

const countryColumn = `(SELECT country_code FROM universities WHERE id = entry.university_id)`

// IndexEntries makes the search index match the catalog rows with the given IDs. Call it in the
// transaction that creates them or changes their names, aliases, country or status.
func IndexEntries(tx *gorm.DB, entryType api.EntryType, ids []string) error {
	for batch := range slices.Chunk(ids, indexBatchSize) {
		if entryType == api.EntryTypeUniversity {
			if err := reindexRelocatedEntries(tx, batch); err != nil {
				return err
			}
		}
		if err := indexBatch(tx, entryType, batch); err != nil {
			return fmt.Errorf("indexing %d entries of type %s: %w", len(batch), entryType, err)
		}
	}
	return nil
}

// reindexRelocatedEntries indexes the professors and courses of each university whose country changed.
func reindexRelocatedEntries(tx *gorm.DB, universityIDs []string) error {
	var relocatedIDs []string
	err := tx.Raw(`
		SELECT id FROM universities JOIN search_entries ON entry_id = id
		WHERE id = ANY (?::uuid[]) AND universities.country_code <> search_entries.country_code`,
		model.StringArray(universityIDs)).Scan(&relocatedIDs).Error
	if err != nil || len(relocatedIDs) == 0 {
		return err
	}
	for entryType, table := range map[api.EntryType]any{api.EntryTypeProfessor: &model.Professor{}, api.EntryTypeCourse: &model.Course{}} {
		var ids []string
		if err := tx.Model(table).Where("university_id = ANY (?::uuid[])", model.StringArray(relocatedIDs)).Pluck("id", &ids).Error; err != nil {
			return err
		}
		if err := IndexEntries(tx, entryType, ids); err != nil {
			return err
		}
	}
	return nil
}

func indexBatch(tx *gorm.DB, entryType api.EntryType, ids []string) error {
	var sources []source
	err := tx.Raw(`
		SELECT id, aliases, CASE status WHEN 'pending' THEN suggested_by_id::text ELSE '' END AS private_to_id, `+sourceQueries[entryType]+`
		WHERE id = ANY (?::uuid[]) AND (status = 'approved' OR status = 'pending' AND suggested_by_id IS NOT NULL)`,
		model.StringArray(ids)).Scan(&sources).Error
	if err != nil {
		return err
	}

	var sourceIDs, universityIDs, countryCodes, privateToIDs, regionalFlags, names, terms model.StringArray
	words := map[string]bool{}
	for _, entry := range sources {
		content := buildDocument(entryType, entry)
		sourceIDs, universityIDs = append(sourceIDs, entry.ID), append(universityIDs, entry.UniversityID)
		countryCodes, privateToIDs = append(countryCodes, entry.CountryCode), append(privateToIDs, entry.PrivateToID)
		regionalFlags = append(regionalFlags, strconv.FormatBool(content.isRegional))
		names, terms = append(names, strings.Join(content.names, nameSeparator)), append(terms, strings.Join(content.terms, " "))
		for _, word := range content.words {
			words[word] = true
		}
	}

	err = tx.Exec(`
		WITH removed AS (
			DELETE FROM search_entries WHERE entry_id = ANY (ARRAY(SELECT unnest(?::uuid[]) EXCEPT SELECT unnest(?::uuid[])))
		)
		INSERT INTO search_entries AS stored
		SELECT id, ?, university_id, country_code, nullif(private_to_id, '')::uuid, is_regional, names,
		       array_to_tsvector(string_to_array(terms, ' ')),
		       coalesce((SELECT build_review_terms(review_count) FROM entry_stats WHERE target_id = id), '')
		FROM unnest(?::uuid[], ?::uuid[], ?::text[], ?::text[], ?::boolean[], ?::text[], ?::text[])
			AS entry (id, university_id, country_code, private_to_id, is_regional, names, terms)
		ON CONFLICT (entry_id) DO UPDATE SET
			university_id = excluded.university_id, country_code = excluded.country_code, private_to_id = excluded.private_to_id,
			is_regional = excluded.is_regional, names = excluded.names, terms = excluded.terms
		WHERE stored IS DISTINCT FROM excluded`,
		model.StringArray(ids), sourceIDs, entryType, sourceIDs, universityIDs, countryCodes, privateToIDs, regionalFlags, names, terms).Error
	if err != nil {
		return err
	}
	return storeWords(tx, slices.Sorted(maps.Keys(words)))
}

func storeWords(tx *gorm.DB, words model.StringArray) error {
	keys := make(model.StringArray, len(words))
	for index, word := range words {
		keys[index] = strings.Join(listWordKeys(textnorm.NewSpelling(word)), " ")
	}
	return tx.Exec(`
		INSERT INTO search_words
		SELECT unnest(array_append(string_to_array(keys, ' '), '')), word FROM unnest(?::text[], ?::text[]) AS added (word, keys)
		WHERE NOT EXISTS (SELECT FROM search_words WHERE key = '' AND search_words.word = added.word)`, words, keys).Error
}
