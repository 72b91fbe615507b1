package catalog

import (
	"cmp"
	"database/sql"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/entrytext"
	"zameel/internal/model"
	"zameel/internal/search"
)

// moveReferenceStatements re-point every row from @source to @target. Triggers update the averages.
var moveReferenceStatements = []string{
	`SELECT FROM reviews WHERE target_id IN (@source, @target) OR course_id = @source ORDER BY id FOR UPDATE`,
	// An author who reviewed both entries keeps one review: a hidden one, so that a merge undoes
	// no moderation, or else the last edited.
	`DELETE FROM reviews WHERE id IN (
		SELECT id FROM (
			SELECT id, row_number() OVER (PARTITION BY author_id ORDER BY status = 'hidden' DESC, updated_at DESC, target_id = @target DESC) AS rank
			FROM reviews WHERE target_id IN (@source, @target)
		) ranked WHERE rank > 1)`,
	`UPDATE reviews SET target_id = @target WHERE target_id = @source`,
	`UPDATE reviews SET course_id = @target WHERE course_id = @source`,
	`DELETE FROM saved_entries WHERE target_id = @source
		AND user_id IN (SELECT user_id FROM saved_entries WHERE target_id = @target)`,
	`UPDATE saved_entries SET target_id = @target WHERE target_id = @source`,
	`UPDATE corrections SET status = 'rejected' WHERE target_id = @source AND status = 'open'`,
}

// MergeEntries merges the professor or course sourceID into the approved targetID of the same university.
// Reviews, course links and saved entries move to the target, which takes the source's names as aliases.
// A merge cannot be undone.
func MergeEntries(tx *gorm.DB, entryType api.EntryType, sourceID, targetID string) error {
	source, target, err := lockMergePair(tx, entryType, sourceID, targetID)
	if err != nil {
		return err
	}
	for _, statement := range moveReferenceStatements {
		if err := tx.Exec(statement, sql.Named("source", sourceID), sql.Named("target", targetID)).Error; err != nil {
			return err
		}
	}
	// Entries that were merged into the source also point at the target, so a redirect is one step.
	err = tx.Table(entryTables[entryType].name).Where("id = ? OR merged_into_id = ?", sourceID, sourceID).
		Updates(map[string]any{"status": api.EntryStatusMerged, "merged_into_id": targetID}).Error
	if err != nil {
		return err
	}
	if err := updateEntry(tx, entryType, targetID, buildMergedColumns(entryType, source, target)); err != nil {
		return err
	}
	return search.IndexEntries(tx, entryType, []string{sourceID, targetID})
}

func lockMergePair(tx *gorm.DB, entryType api.EntryType, sourceID, targetID string) (source, target entry, err error) {
	if entryType == api.EntryTypeUniversity || sourceID == targetID {
		return entry{}, entry{}, apperror.New(apperror.Invalid, "invalid_merge", "a merge needs two different professors or two different courses")
	}
	// Locking in ID order keeps two opposite merges from deadlocking.
	locked := map[string]entry{}
	for _, id := range []string{min(sourceID, targetID), max(sourceID, targetID)} {
		if locked[id], err = lockEntry(tx, entryType, id); err != nil {
			return entry{}, entry{}, err
		}
	}
	source, target = locked[sourceID], locked[targetID]
	if source.UniversityID != target.UniversityID {
		err = apperror.New(apperror.Invalid, "invalid_merge", "%s and %s belong to different universities", sourceID, targetID)
	} else if target.Status != api.EntryStatusApproved {
		err = apperror.New(apperror.Invalid, "invalid_merge", "the merge target %s is %s, not approved", targetID, target.Status)
	}
	return source, target, err
}

// buildMergedColumns fills the target's empty fields from the source and adds the source's names as aliases.
func buildMergedColumns(entryType api.EntryType, source, target entry) map[string]any {
	nameAr := cmp.Or(target.NameAr, source.NameAr)
	aliases := entrytext.AddAliases(target.Aliases,
		[]string{target.Name, nameAr, target.Code},
		append([]string{source.Name, source.NameAr, source.Code}, source.Aliases...))
	columns := map[string]any{"aliases": model.StringArray(aliases)}
	if entryType == api.EntryTypeProfessor {
		columns["name_ar"], columns["department"] = nameAr, cmp.Or(target.Department, source.Department)
	}
	return columns
}
