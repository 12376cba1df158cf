/** The songs that may need work. Visiting only these keeps an action's cost independent of the rest. */
export class SongWorklist {
  private readonly libraryIds = new Set<string>();

  addSongs(libraryIds: Iterable<string>): void {
    for (const libraryId of libraryIds) this.libraryIds.add(libraryId);
  }

  /** Returns what `findWork` finds, and drops each song for which it finds nothing. */
  collectWork<Work>(findWork: (libraryId: string) => Work | undefined): Work[] {
    const allWork: Work[] = [];
    for (const libraryId of this.libraryIds) {
      const work = findWork(libraryId);
      if (work === undefined) this.libraryIds.delete(libraryId);
      else allWork.push(work);
    }
    return allWork;
  }
}
