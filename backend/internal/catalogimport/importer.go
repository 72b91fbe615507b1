// Package catalogimport imports universities, professors and courses from CSV files.
// An import is one transaction, and importing a file again changes nothing.
package catalogimport

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/search"
)

// batchSize keeps an INSERT under PostgreSQL's limit of 65,535 parameters.
const batchSize = 4000

// idNamespace must never change: a repeated import recognizes a corrected or rejected entry by its ID.
var idNamespace = uuid.MustParse("6f0c1d5e-8a47-4b0e-9d3a-2c51b7e4f980")

// Importer writes CSV files to the catalog.
type Importer struct {
	DB *gorm.DB
	// OnProgress, if not nil, is called after each batch of entries is written.
	OnProgress func(writtenCount, totalCount int)
}

// Summary counts the data rows of a file by their effect.
type Summary struct {
	AddedCount int
	// UpdatedCount counts rows that approved an existing entry or completed its fields.
	UpdatedCount int
	// UnchangedCount counts rows that repeat an existing entry or an earlier row.
	UnchangedCount int
	IgnoredColumns []string
}

// changeSet collects the entries that an import writes.
type changeSet[Entry any] struct {
	Summary
	entries map[string]*Entry
}

func (changes *changeSet[Entry]) addEntry(id string, entry *Entry) {
	changes.AddedCount++
	changes.entries[id] = entry
}

// recordMatch counts a row that matched entry, and schedules the entry's write if the row changed it.
func (changes *changeSet[Entry]) recordMatch(id string, entry *Entry, isChanged bool) {
	if !isChanged {
		changes.UnchangedCount++
		return
	}
	changes.UpdatedCount++
	changes.entries[id] = entry
}

// format describes one kind of import file.
type format[Entry any] struct {
	entryType       api.EntryType
	requiredColumns []string
	optionalColumns []string
	// updatedColumns are the database columns that a row may change in an existing entry.
	updatedColumns  []string
	getUniversityID func(entry *Entry) string
	planChanges     func(tx *gorm.DB, rows []row, changes *changeSet[Entry]) error
}

func importFile[Entry any](importer Importer, fileFormat format[Entry], content []byte) (Summary, error) {
	rows, ignoredColumns, err := readRows(content, fileFormat.requiredColumns, fileFormat.optionalColumns)
	if err != nil {
		return Summary{}, err
	}
	changes := changeSet[Entry]{Summary: Summary{IgnoredColumns: ignoredColumns}, entries: map[string]*Entry{}}
	err = importer.DB.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('catalog import'))").Error; err != nil {
			return err
		}
		if err := fileFormat.planChanges(tx, rows, &changes); err != nil {
			return err
		}
		return writeEntries(tx, fileFormat, changes.entries, importer.OnProgress)
	})
	if err != nil {
		return Summary{}, err
	}
	return changes.Summary, nil
}

func writeEntries[Entry any](tx *gorm.DB, fileFormat format[Entry], entries map[string]*Entry, onProgress func(int, int)) error {
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(fileFormat.updatedColumns)}
	writtenCount := 0
	// The entries of one university share search terms, which the index then writes once for a batch.
	sortedIDs := slices.SortedFunc(maps.Keys(entries), func(left, right string) int {
		return cmp.Or(strings.Compare(fileFormat.getUniversityID(entries[left]), fileFormat.getUniversityID(entries[right])), strings.Compare(left, right))
	})
	for ids := range slices.Chunk(sortedIDs, batchSize) {
		batch := make([]*Entry, len(ids))
		for index, id := range ids {
			batch[index] = entries[id]
		}
		if err := tx.Clauses(upsert).Create(batch).Error; err != nil {
			return err
		}
		if err := search.IndexEntries(tx, fileFormat.entryType, ids); err != nil {
			return err
		}
		if writtenCount += len(ids); onProgress != nil {
			onProgress(writtenCount, len(entries))
		}
	}
	if len(entries) < batchSize {
		return nil
	}
	// Queries would use plans for the old table sizes until autovacuum's next run.
	return tx.Exec("ANALYZE universities, professors, courses, search_entries, search_words").Error
}

// buildID returns the same ID for the same identity in every database and every run.
func buildID(identity ...string) string {
	return uuid.NewSHA1(idNamespace, []byte(strings.Join(identity, "\n"))).String()
}

// fillEmpty sets an empty field to value and reports whether that changed it.
func fillEmpty(field *string, value string) bool {
	if *field != "" || value == "" {
		return false
	}
	*field = value
	return true
}

// approvePending approves a pending entry and reports whether that changed it.
func approvePending(status *api.EntryStatus) bool {
	if *status != api.EntryStatusPending {
		return false
	}
	*status = api.EntryStatusApproved
	return true
}

// lockRows keeps a moderator's concurrent change to an entry from being overwritten.
func lockRows(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}
