package search

import (
	"slices"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"zameel/internal/model"
	"zameel/internal/textnorm"
)

const maxQueryWords = 12

// query is the text that a user typed.
type query struct {
	folded string
	words  []textnorm.Word
	// isRequired tells, for each word, whether a name must match it.
	isRequired []bool
	segments   []*segment
}

// segment is one word of a query, or two adjacent words read as one.
type segment struct {
	start, end int
	forms      []string
	spellings  []textnorm.Spelling
	// minSimilarity is the least similarity at which an indexed word is a spelling of the segment.
	minSimilarity float64
	// similarities holds the similarity of each indexed word that was compared with the segment.
	similarities map[string]float64
	// similarWords is the result of listSimilarWords.
	similarWords []string
	// completions are the indexed words that start with a form longer than maxIndexedPrefix.
	completions []string
}

func parseQuery(text string) query {
	parsed := query{folded: foldName(text)}
	words := textnorm.SplitWords(parsed.folded)
	parsed.words = words[:min(len(words), maxQueryWords)]
	hasOnlyOptional := !slices.ContainsFunc(parsed.words, func(word textnorm.Word) bool { return !word.IsOptional() })
	for index, word := range parsed.words {
		// A last word such as "al" or "ben" is usually the start of a name that is still being typed.
		isUnfinished := index == len(parsed.words)-1 && (hasOnlyOptional || !word.IsTitle() || utf8.RuneCountInString(word.Text) == 1)
		parsed.isRequired = append(parsed.isRequired, !word.IsOptional() || isUnfinished)
		parsed.segments = append(parsed.segments, newSegment(index, index+1, listForms(word), minWordSimilarity))
	}
	if len(parsed.words) == 1 {
		parsed.segments[0].minSimilarity = minStrictSimilarity
	}
	for index := 1; index < len(parsed.words); index++ {
		left, right := parsed.words[index-1], parsed.words[index]
		if !left.IsTitle() && !textnorm.IsNumber(left.Text) && !textnorm.IsNumber(right.Text) {
			parsed.segments = append(parsed.segments, newSegment(index-1, index+1, []string{joinWords(left, right)}, minStrictSimilarity))
		}
	}
	return parsed
}

func newSegment(start, end int, forms []string, minSimilarity float64) *segment {
	result := &segment{start: start, end: end, forms: forms, minSimilarity: minSimilarity, similarities: map[string]float64{}}
	for _, form := range forms {
		result.spellings = append(result.spellings, textnorm.NewSpelling(form))
	}
	return result
}

// expandSegments looks up the indexed words that each segment may stand for.
func (parsed query) expandSegments(db *gorm.DB) error {
	var forms, keys model.StringArray
	for _, segment := range parsed.segments {
		for index, form := range segment.forms {
			if !slices.Contains(forms, form) {
				forms, keys = append(forms, form), append(keys, strings.Join(listWordKeys(segment.spellings[index]), " "))
			}
		}
	}
	var rows []struct{ Form, Words string }
	if err := db.Raw("SELECT * FROM find_search_words(?::text[], ?::text[], ?)", forms, keys, maxIndexedPrefix+1).Scan(&rows).Error; err != nil {
		return err
	}
	for _, row := range rows {
		for _, segment := range parsed.segments {
			if slices.Contains(segment.forms, row.Form) {
				segment.addWords(row.Form, strings.Fields(row.Words))
			}
		}
	}
	for _, segment := range parsed.segments {
		segment.similarWords = segment.listSimilarWords()
	}
	return nil
}

func (segment *segment) addWords(form string, words []string) {
	for _, word := range words {
		segment.compareWord(word)
		if strings.HasPrefix(word, form) && utf8.RuneCountInString(form) > maxIndexedPrefix {
			segment.completions = append(segment.completions, word)
		}
	}
}

// compareWord returns the similarity of word to the segment, and stores it in similarities.
func (segment *segment) compareWord(word string) float64 {
	similarity, isCompared := segment.similarities[word]
	if isCompared {
		return similarity
	}
	other := textnorm.NewSpelling(word)
	for index, spelling := range segment.spellings {
		if index == 0 {
			similarity = spelling.GetSimilarity(other)
		} else {
			similarity = max(similarity, articleFactor*spelling.GetSimilarity(other))
		}
	}
	if slices.Contains(segment.forms, word) {
		similarity = 1
	}
	segment.similarities[word] = similarity
	return similarity
}

func (parsed query) countRequiredWords() int {
	count := 0
	for _, isRequired := range parsed.isRequired {
		if isRequired {
			count++
		}
	}
	return count
}
