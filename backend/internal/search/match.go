package search

import (
	"cmp"
	"slices"
	"strings"

	"zameel/internal/textnorm"
)

const (
	// articleFactor scales the similarity of two words that match only without an article.
	articleFactor    = 0.98
	prefixSimilarity = 0.92
	// minWordSimilarity is the least similarity at which an indexed word is a spelling of a query word.
	minWordSimilarity = 0.7
	// minCorrectedSimilarity excludes a replaced letter in a short word, which usually makes another name.
	minCorrectedSimilarity = 0.838
	// minStrictSimilarity applies where chance matches are likelier: a one-word query, and two words read as one.
	minStrictSimilarity = 0.8
	// minPartialSimilarity applies to the remaining word of a name that the other query words found.
	minPartialSimilarity = 0.4
	optionalWordWeight   = 0.1
	// A timetable often has the father's and grandfather's names, which the catalog omits.
	missingMiddleWordWeight = 0.4
)

// matchKind tells how a name matches a query. A greater kind is closer.
type matchKind int

const (
	similarMatch matchKind = iota
	// completeMatch pairs every word of the name with a whole word of the query, in any spelling.
	completeMatch
	// correctedMatch is a completeMatch of several words, of which only one is spelt differently.
	correctedMatch
	prefixMatch
	wordMatch
	exactMatch
)

// match is the comparison of a query with one name.
type match struct {
	kind matchKind
	// similarity is the mean over the words of the query; a word that the name lacks counts as 0.
	similarity float64
	// minSimilarity is that of the worst required word of the query.
	minSimilarity float64
	// coverage is the share of the name's words that the query matches.
	coverage float64
}

// getScore combines similarity and coverage into one value from 0 to 1.
func (result match) getScore() float64 {
	return result.similarity * (0.85 + 0.15*result.coverage)
}

// matchName compares the query with a folded name. With isExhaustive it also compares the words
// that expandSegments did not return, which is slower.
func (parsed query) matchName(name string, isExhaustive bool) match {
	if strings.ReplaceAll(name, " ", "") == strings.ReplaceAll(parsed.folded, " ", "") {
		return match{kind: exactMatch, similarity: 1, minSimilarity: 1, coverage: 1}
	}
	words := textnorm.SplitWords(name)
	pairings := parsed.listPairings(words, isExhaustive)
	slices.SortStableFunc(pairings, func(left, right pairing) int { return cmp.Compare(right.getPriority(), left.getPriority()) })

	queryPairings, namePairings := make([]*pairing, len(parsed.words)), make([]*pairing, len(words))
	isPaired := func(chosen *pairing) bool { return chosen != nil }
	for index := range pairings {
		next := &pairings[index]
		querySlots, nameSlots := queryPairings[next.segment.start:next.segment.end], namePairings[next.start:next.end]
		if !slices.ContainsFunc(querySlots, isPaired) && !slices.ContainsFunc(nameSlots, isPaired) {
			querySlots[0], querySlots[len(querySlots)-1], nameSlots[0], nameSlots[len(nameSlots)-1] = next, next, next, next
		}
	}
	return parsed.summarizePairings(queryPairings, getCoverage(words, namePairings))
}

func (parsed query) summarizePairings(queryPairings []*pairing, coverage float64) match {
	result := match{kind: wordMatch, minSimilarity: 1, coverage: coverage}
	var countsByKind [exactMatch]int
	totalWeight := 0.0
	for index, chosen := range queryPairings {
		if chosen == nil {
			chosen = &pairing{}
		}
		weight := optionalWordWeight
		if parsed.isRequired[index] {
			weight = 1
			if chosen.similarity == 0 && index > 0 && index < len(queryPairings)-1 {
				weight = missingMiddleWordWeight
			}
			result.kind, result.minSimilarity = min(result.kind, chosen.kind), min(result.minSimilarity, chosen.similarity)
			countsByKind[chosen.kind]++
		} else if parsed.words[index].IsTitle() {
			continue
		}
		totalWeight += weight
		result.similarity += weight * chosen.similarity
	}
	result.similarity /= totalWeight
	if coverage < 1 || result.minSimilarity == 0 || countsByKind[prefixMatch] > 0 {
		return result
	}
	switch {
	case countsByKind[similarMatch] == 0:
		result.kind = exactMatch
	case countsByKind[similarMatch] == 1 && countsByKind[wordMatch] > 0 && result.minSimilarity >= minCorrectedSimilarity:
		result.kind = correctedMatch
	default:
		result.kind = completeMatch
	}
	return result
}

func getCoverage(words []textnorm.Word, namePairings []*pairing) float64 {
	wordCount, pairedCount := 0, 0
	for index, word := range words {
		if namePairings[index] != nil {
			pairedCount++
		}
		if namePairings[index] != nil || !word.IsOptional() {
			wordCount++
		}
	}
	return float64(pairedCount) / float64(max(wordCount, 1))
}
